import type { Point } from '../../types';
import { getPointAlong, type Dot, type Label, type Line, type Region } from '../drawing';
import { containsPoint, expandRect, type Rect } from '../rect';
import { createLabelSpace, reserveDot } from './labelSpace';
import { placeGroupName } from './placeGroupName';
import { placeLinkLabel } from './placeLinkLabel';
import { placeNames, type NameOptions } from './placeNames';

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
  /** The distance that labels keep from the edges of `visibleArea`. */
  edgeMargin: number;
  /** Controls that cover parts of `visibleArea`. */
  obstacles: readonly Rect[];
  textScale: number;
  /** In an overview, group names lie on top of their members' dots. */
  isOverview: boolean;
};

const MAX_LABEL_COUNT = 90;
const MAX_SEARCHED_DOT_COUNT = 48;
const MAX_FAILED_SEARCH_COUNT = 2;
const PRIORITY_NAME_COUNT = 6;
const SECONDARY_NAME_OPTIONS: NameOptions = { maxFailedSearchCount: 0, priorityCount: 0 };
const LABEL_MARGIN = 2;
/** Covering a dimmed dot counts as much as covering this many raster cells of a line. */
const DIMMED_DOT_WEIGHT = 2;
/** With fewer square points per dot in view, names of dimmed people are left out. */
const MIN_AREA_PER_DOT_FOR_DIMMED_NAMES = 5500;

/** A failed search costs as much as placing many names, so only a focus searches for every name. */
function getMaxFailedSearchCount(dotsInView: readonly Dot[]): number {
  if (dotsInView.length > MAX_SEARCHED_DOT_COUNT) return 0;
  const hasFocus = dotsInView.some((dot) => dot.emphasis === 'highlighted');
  return hasFocus ? dotsInView.length : MAX_FAILED_SEARCH_COUNT;
}

/** Places labels by priority, clear of each other. Only the first names may cover undimmed dots. */
export function placeLabels(input: LabelInput): Label[] {
  const { dots, regions, bounds, visibleArea, obstacles, textScale, isOverview } = input;
  const lines = input.lines.filter((line) => line.link.emphasis !== 'dimmed');
  const space = createLabelSpace(bounds, visibleArea, input.edgeMargin, lines);
  const labels: Label[] = [];

  /** An attempt counts even if it fails, which bounds the work on a dense map. */
  function limitAttempts<Item>(items: readonly Item[]): Item[] {
    return items.slice(0, MAX_LABEL_COUNT - labels.length);
  }

  function addLabel(label: Label | null): void {
    if (!label) return;
    labels.push(label);
    space.occupied.insertRect(expandRect(label.rect, LABEL_MARGIN));
  }

  function addNames(namedDots: readonly Dot[], options: NameOptions): void {
    labels.push(...placeNames(limitAttempts(namedDots), space, textScale, options));
  }

  function addGroupNames(): void {
    regions.forEach((region) => addLabel(placeGroupName(region, isOverview, space, textScale)));
  }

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
  undimmedDots.forEach((dot) => reserveDot(space, dot));
  if (!isOverview) addGroupNames();

  addNames(dotsInView, {
    maxFailedSearchCount: getMaxFailedSearchCount(dotsInView),
    // In an overview, a name on top of several dots would belong to none of them.
    priorityCount: isOverview ? 0 : PRIORITY_NAME_COUNT,
  });
  limitAttempts(labeledLines).forEach((line) => addLabel(placeLinkLabel(line, space, textScale)));
  const areaPerDot =
    (visibleArea.width * visibleArea.height) / (dotsInView.length + dimmedDots.length);
  if (areaPerDot >= MIN_AREA_PER_DOT_FOR_DIMMED_NAMES) {
    dimmedDots.forEach((dot) => reserveDot(space, dot));
    addNames(dimmedDots, SECONDARY_NAME_OPTIONS);
  }
  // The name of someone out of view must not reach into it as a fragment.
  space.occupied.insertRect(visibleArea);
  addNames(
    undimmedDots.filter((dot) => !isInView(dot)),
    SECONDARY_NAME_OPTIONS,
  );
  return labels;
}
