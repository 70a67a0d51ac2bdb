import { computeCentroid } from '../layout/geometry';
import { PERSON_RADIUS } from '../layout/spacing';
import type { Group, Point } from '../types';
import type { Region } from './drawing';
import { excludeOutliers } from './excludeOutliers';
import type { MapNode } from './mapModel';

type Ellipse = Pick<Region, 'x' | 'y' | 'radiusX' | 'radiusY'>;

const MIN_MEMBER_COUNT = 2;
/** A group is scattered if it spans more than a disc of this radius for each member would. */
const MAX_RADIUS_PER_MEMBER = 3 * PERSON_RADIUS;
/** A group with this share of the map passes the density test even when it is mixed with others. */
const LARGE_GROUP_SHARE = 0.1;
const MIN_MEMBER_SHARE = 0.55;

/** Two standard deviations span a disc that `points` fill evenly. */
function fitEllipse(points: readonly Point[]): Ellipse {
  const { x, y } = computeCentroid(points);
  let squaredSumX = 0;
  let squaredSumY = 0;
  points.forEach((point) => {
    squaredSumX += (point.x - x) * (point.x - x);
    squaredSumY += (point.y - y) * (point.y - y);
  });
  const toRadius = (squaredSum: number): number =>
    Math.max(PERSON_RADIUS, 2 * Math.sqrt(squaredSum / points.length));
  return { x, y, radiusX: toRadius(squaredSumX), radiusY: toRadius(squaredSumY) };
}

/** Returns the fraction of the people inside `region` who belong to its group. */
function computeMemberShare(region: Region, nodes: readonly MapNode[]): number {
  const { id, x, y, radiusX, radiusY } = region;
  const enclosedNodes = nodes.filter((node) => {
    const offsetX = (node.x - x) / radiusX;
    const offsetY = (node.y - y) / radiusY;
    return offsetX * offsetX + offsetY * offsetY <= 1;
  });
  return enclosedNodes.filter((node) => node.groupIds.includes(id)).length / enclosedNodes.length;
}

/** Returns a region for each group whose members among `nodes` sit together, the largest first. */
export function findGroupRegions(nodes: readonly MapNode[], groups: readonly Group[]): Region[] {
  const membersByGroupId = new Map(groups.map((group): [string, MapNode[]] => [group.id, []]));
  nodes.forEach((node) => {
    node.groupIds.forEach((groupId) => membersByGroupId.get(groupId)?.push(node));
  });

  const regions = groups.flatMap((group) => {
    const members = membersByGroupId.get(group.id) ?? [];
    if (members.length < MIN_MEMBER_COUNT) return [];
    // A member who sits with another group would stretch the region across the map.
    const coreMembers = excludeOutliers(members, computeCentroid(members), MAX_RADIUS_PER_MEMBER);
    const region = { ...group, ...fitEllipse(coreMembers) };
    const maxRadius = MAX_RADIUS_PER_MEMBER * Math.sqrt(members.length);
    const isScattered = Math.max(region.radiusX, region.radiusY) > maxRadius;
    const isLarge = members.length >= nodes.length * LARGE_GROUP_SHARE;
    if (isScattered || (isLarge && computeMemberShare(region, nodes) < MIN_MEMBER_SHARE)) return [];
    return [region];
  });
  return regions.sort(
    (first, second) => second.radiusX * second.radiusY - first.radiusX * first.radiusY,
  );
}
