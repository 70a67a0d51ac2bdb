import type { Point } from '../../types';
import { getPointAlong, type Dot, type Label, type Line, type Region } from '../drawing';
import { containsPoint, expandRect, type Rect } from '../rect';
import { createLabelSpace, getDotRect } from './labelSpace';
import { placeGroupName } from './placeGroupName';
import { placeLinkLabel } from './placeLinkLabel';
import { placeNames } from './placeNames';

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
  /** In an overview, group names lie on top of their members' dots. */
  isOverview: boolean;
};

const MAX_LABEL_COUNT = 90;
const MAX_THOROUGH_DOT_COUNT = 48;
const LABEL_MARGIN = 2;
/** Covering a dimmed dot counts as much as covering this many raster cells of a line. */
const DIMMED_DOT_WEIGHT = 2;
/** With more dots than this in view, names of dimmed people would drown out the others. */
const MAX_DOT_COUNT_FOR_DIMMED_NAMES = 30;

/** Places labels by priority, clear of each other and of the undimmed dots. */
export function placeLabels(input: LabelInput): Label[] {
  const { dots, regions, bounds, visibleArea, obstacles, textScale, isOverview } = input;
  const lines = input.lines.filter((line) => line.link.emphasis !== 'dimmed');
  const space = createLabelSpace(bounds, visibleArea, lines);
  const labels: Label[] = [];

  /** An attempt counts even if it finds no room, which bounds the work on a dense map. */
  function limitAttempts<Item>(items: readonly Item[]): Item[] {
    return items.slice(0, MAX_LABEL_COUNT - labels.length);
  }

  function addLabel(label: Label | null): void {
    if (!label) return;
    labels.push(label);
    space.occupied.insertRect(expandRect(label.rect, LABEL_MARGIN));
  }

  function addNames(namedDots: readonly Dot[], isThorough: boolean): void {
    labels.push(...placeNames(limitAttempts(namedDots), space, textScale, isThorough));
  }

  function addGroupNames(): void {
    regions.forEach((region) => addLabel(placeGroupName(region, isOverview, space, textScale)));
  }

  const occupyDot = (dot: Dot): void => space.occupied.insertRect(getDotRect(dot));
  const isInView = (point: Point): boolean => containsPoint(visibleArea, point);
  const undimmedDots = dots.filter((dot) => dot.emphasis !== 'dimmed');
  const dimmedDots = dots.filter((dot) => dot.emphasis === 'dimmed' && isInView(dot));
  const dotsInView = undimmedDots.filter(isInView);
  const labeledLines = lines.filter(
    (line) => line.link.label && isInView(getPointAlong(line, 0.5)),
  );

  obstacles.forEach(space.occupied.insertRect);
  dimmedDots.forEach((dot) => space.raster.addPoint(dot, DIMMED_DOT_WEIGHT));
  if (isOverview) addGroupNames();
  undimmedDots.forEach(occupyDot);
  if (!isOverview) addGroupNames();

  addNames(dotsInView, dotsInView.length <= MAX_THOROUGH_DOT_COUNT);
  limitAttempts(labeledLines).forEach((line) => addLabel(placeLinkLabel(line, space, textScale)));
  if (dotsInView.length + dimmedDots.length <= MAX_DOT_COUNT_FOR_DIMMED_NAMES) {
    dimmedDots.forEach(occupyDot);
    addNames(dimmedDots, false);
  }
  // The name of someone out of view must not reach into it as a fragment.
  space.occupied.insertRect(visibleArea);
  addNames(
    undimmedDots.filter((dot) => !isInView(dot)),
    false,
  );
  return labels;
}
