import type { Graph } from '../graph/buildGraph';
import type { Point } from '../types';
import { computeCentroid, findCentralPoint } from './geometry';
import { addDisc, buildOccupancyGrid, type OccupancyGrid } from './occupancyGrid';
import { PERSON_RADIUS } from './spacing';
import { type Steps, visitInSteps } from './steps';

/** The state of a map while people are added to it. */
export type Placement = {
  graph: Graph;
  /** By person index; undefined until the person is placed. */
  points: (Point | undefined)[];
  memberPointsByGroupId: Map<string, Point[]>;
  grid: OccupancyGrid;
  /** The middle of the saved positions. */
  center: Point;
  /** The distance between candidates in a search for free space; coarser on a larger map. */
  searchSpacing: number;
};

/** This many members locate a group well enough, and bound the cost per new member. */
const GROUP_SAMPLE_SIZE = 12;
const CENTER_SAMPLE_SIZE = 200;
const MIN_SEARCH_SPACING = 30;
/** Up to this many links, their midpoints are kept free for labels. */
const MAX_RESERVED_LINK_COUNT = 300;

export function* createPlacement(
  graph: Graph,
  savedPoints: readonly (Point | undefined)[],
): Steps<Placement> {
  const points = savedPoints.slice();
  const placement: Placement = {
    graph,
    points,
    memberPointsByGroupId: new Map(),
    grid: yield* buildOccupancyGrid([], PERSON_RADIUS),
    searchSpacing: Math.max(MIN_SEARCH_SPACING, 2 * Math.sqrt(points.length)),
    center: findCentralPoint(
      points.filter((point) => point !== undefined).slice(0, CENTER_SAMPLE_SIZE),
    ),
  };
  yield* visitInSteps(points, (point, personIndex) => {
    if (point) setPosition(placement, personIndex, point, PERSON_RADIUS);
    return 1;
  });
  return placement;
}

/** Records the person's position and reserves a disc of `radius` around it. */
export function setPosition(
  placement: Placement,
  personIndex: number,
  point: Point,
  radius: number,
): void {
  const { graph, points, memberPointsByGroupId, grid } = placement;
  points[personIndex] = point;
  addDisc(grid, point, radius);
  if (graph.edges.length <= MAX_RESERVED_LINK_COUNT) {
    getPlacedPoints(placement, graph.adjacency[personIndex]).forEach((neighborPoint) =>
      addDisc(grid, computeCentroid([point, neighborPoint]), 0),
    );
  }
  graph.nodes[personIndex].groupIds.forEach((groupId) => {
    const memberPoints = memberPointsByGroupId.get(groupId);
    if (memberPoints) memberPoints.push(point);
    else memberPointsByGroupId.set(groupId, [point]);
  });
}

/** Returns the positions of those among `personIndexes` who are placed. */
export function getPlacedPoints({ points }: Placement, personIndexes: readonly number[]): Point[] {
  return personIndexes.map((index) => points[index]).filter((point) => point !== undefined);
}

/** Returns whether one of the person's connections or fellow group members is placed. */
export function hasAnchor(
  { graph, points, memberPointsByGroupId }: Placement,
  personIndex: number,
): boolean {
  return (
    graph.adjacency[personIndex].some((neighbor) => points[neighbor]) ||
    graph.nodes[personIndex].groupIds.some((groupId) => memberPointsByGroupId.has(groupId))
  );
}

/** Returns the positions of the person's connections, else those of their smallest placed group. */
export function getAnchorPoints(placement: Placement, personIndex: number): readonly Point[] {
  const { graph, memberPointsByGroupId } = placement;
  const neighborPoints = getPlacedPoints(placement, graph.adjacency[personIndex]);
  if (neighborPoints.length > 0) return neighborPoints;

  const [memberPoints = []] = graph.nodes[personIndex].groupIds
    .map((groupId) => memberPointsByGroupId.get(groupId))
    .filter((points) => points !== undefined)
    .sort((first, second) => first.length - second.length);
  return memberPoints.slice(0, GROUP_SAMPLE_SIZE);
}
