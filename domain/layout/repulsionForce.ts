import type { LayoutNode } from './layoutNode';
import { type Steps, visitInSteps } from './steps';

const STRENGTH = 0.27;
/** The force falls to 0 at this multiple of the sum of two nodes' radii. */
const RANGE = 1.6;
const MIN_PROXIMITY = 1 / (RANGE * RANGE);

/** Sets `nearbyNodes` to the pairs within range, by sweep and prune along the x axis. */
export function* updateNearbyNodes(nodes: readonly LayoutNode[]): Steps {
  const intervals = nodes
    .filter((node) => !node.isGroupHub)
    .map((node) => ({ node, start: node.x - RANGE * node.radius }));
  yield;
  intervals.sort((first, second) => first.start - second.start);
  yield;

  yield* visitInSteps(intervals, ({ node }, nodeIndex) => {
    const { x, y, radius } = node;
    const end = x + RANGE * radius;
    node.nearbyNodes = [];
    let index = nodeIndex + 1;
    for (; index < intervals.length && intervals[index].start < end; index++) {
      const other = intervals[index].node;
      const range = RANGE * (radius + other.radius);
      const deltaY = other.y - y;
      if (deltaY < range && deltaY > -range) node.nearbyNodes.push(other);
    }
    return index - nodeIndex;
  });
}

/** Pushes `node` and its `nearbyNodes` apart; the lighter of a pair moves more. Returns the cost. */
export function applyRepulsion(node: LayoutNode): number {
  const { x, y, mass, radius, nearbyNodes } = node;
  for (let index = 0; index < nearbyNodes.length; index++) {
    const other = nearbyNodes[index];
    const deltaX = other.x - x;
    const deltaY = other.y - y;
    const contactDistance = radius + other.radius;
    const proximity = (contactDistance * contactDistance) / (deltaX * deltaX + deltaY * deltaY + 1);
    if (proximity <= MIN_PROXIMITY) continue;

    const scale = (STRENGTH * (proximity - MIN_PROXIMITY)) / (mass + other.mass);
    node.velocityX -= deltaX * scale * other.mass;
    node.velocityY -= deltaY * scale * other.mass;
    other.velocityX += deltaX * scale * mass;
    other.velocityY += deltaY * scale * mass;
  }
  return nearbyNodes.length;
}
