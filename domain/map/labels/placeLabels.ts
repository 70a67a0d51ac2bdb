import type { Dot, Label, Line, Region } from '../drawing';
import { containsPoint, type Rect } from '../rect';
import { createLabelSpace } from './labelSpace';
import { placeGroupName } from './placeGroupName';
import { placeLinkLabel } from './placeLinkLabel';
import { placeName } from './placeName';

type LabelInput = {
  /** In descending priority. */
  dots: readonly Dot[];
  lines: readonly Line[];
  /** In descending priority. */
  regions: readonly Region[];
  /** The extent of the drawing. */
  bounds: Rect;
  /** The part of `bounds` that is in view. Its labels are placed first. */
  visibleArea: Rect;
  /** Controls that cover parts of `visibleArea`. */
  obstacles: readonly Rect[];
  textScale: number;
};

const MAX_LABEL_COUNT = 100;
/** Bounds the work on a dense map, where most attempts find no room. */
const MAX_ATTEMPTS_PER_PASS = 120;
/** With more dots than this in view, names of dimmed people would drown out the others. */
const MAX_DOT_COUNT_FOR_DIMMED_NAMES = 36;

/** Places labels by priority, clear of each other and of the undimmed dots. */
export function placeLabels(input: LabelInput): Label[] {
  const { dots, regions, bounds, visibleArea, obstacles, textScale } = input;
  const lines = input.lines.filter((line) => line.link.emphasis !== 'dimmed');
  const space = createLabelSpace(bounds, visibleArea, dots, lines);
  obstacles.forEach(space.reserveRect);
  const labels: Label[] = [];

  function runPass<Item>(items: readonly Item[], placeItem: (item: Item) => Label | null): void {
    items.slice(0, MAX_ATTEMPTS_PER_PASS).forEach((item) => {
      const label = labels.length < MAX_LABEL_COUNT ? placeItem(item) : null;
      if (!label) return;
      labels.push(label);
      space.reserveRect(label.rect);
    });
  }

  const placeNames = (namedDots: readonly Dot[]): void =>
    runPass(namedDots, (dot) => placeName(dot, space, textScale));
  const isDimmed = (dot: Dot): boolean => dot.emphasis === 'dimmed';
  const hasLabelInView = ({ source, target, link }: Line): boolean =>
    link.label !== null &&
    containsPoint(visibleArea, { x: (source.x + target.x) / 2, y: (source.y + target.y) / 2 });
  const dotsInView = dots.filter((dot) => containsPoint(visibleArea, dot));

  runPass(regions, (region) => placeGroupName(region, dots.length === 0, space, textScale));
  placeNames(dotsInView.filter((dot) => !isDimmed(dot)));
  runPass(lines.filter(hasLabelInView), (line) => placeLinkLabel(line, space, textScale));
  placeNames(dots.filter((dot) => !isDimmed(dot) && !containsPoint(visibleArea, dot)));
  if (dotsInView.length <= MAX_DOT_COUNT_FOR_DIMMED_NAMES) {
    const dimmedDots = dotsInView.filter(isDimmed);
    dimmedDots.forEach(space.reserveDot);
    placeNames(dimmedDots);
  }
  return labels;
}
