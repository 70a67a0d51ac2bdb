import type { LayoutNode } from './layoutNode';
import { applyRepulsion, updateNearbyNodes } from './repulsionForce';
import { applySpring, createSprings } from './springForce';
import { type Steps, visitInSteps } from './steps';

const INITIAL_TEMPERATURE = 1.4;
const MOMENTUM = 0.55;
const ITERATIONS_PER_NEARBY_UPDATE = 5;

/** Moves each node by its velocity, but by at most `temperature` times its radius. */
function moveNodes(nodes: readonly LayoutNode[], temperature: number): Steps {
  return visitInSteps(nodes, (node) => {
    const { velocityX, velocityY } = node;
    const speed = Math.sqrt(velocityX * velocityX + velocityY * velocityY);
    const maxSpeed = temperature * node.radius;
    const scale = speed > maxSpeed ? maxSpeed / speed : 1;
    node.x += velocityX * scale;
    node.y += velocityY * scale;
    node.velocityX = velocityX * scale * MOMENTUM;
    node.velocityY = velocityY * scale * MOMENTUM;
    return 1;
  });
}

/** Relaxes the positions of one level under springs and repulsion, with linear cooling. */
export function* simulateForces(nodes: readonly LayoutNode[], iterationCount: number): Steps {
  const springs = yield* createSprings(nodes);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const progress = iteration / iterationCount;
    if (iteration % ITERATIONS_PER_NEARBY_UPDATE === 0) yield* updateNearbyNodes(nodes);
    yield* visitInSteps(springs, applySpring);
    yield* visitInSteps(nodes, applyRepulsion);
    yield* moveNodes(nodes, INITIAL_TEMPERATURE * (1 - progress));
    yield progress;
  }
}
