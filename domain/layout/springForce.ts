import type { LayoutNode } from './layoutNode';
import { PERSON_RADIUS } from './spacing';
import { type Steps, visitInSteps } from './steps';

type Spring = {
  source: LayoutNode;
  target: LayoutNode;
  restLength: number;
  maxExtension: number;
  sourceStiffness: number;
  targetStiffness: number;
};

const STIFFNESS = 0.6;
const BASE_MAX_EXTENSION = 6 * PERSON_RADIUS;
const CLUSTER_MAX_EXTENSION_FACTOR = 10;
/** Rest lengths grow with the square root of the degree, as the radius of a disc of neighbors does. */
const CONNECTION_REST_LENGTH = 10;
const MEMBERSHIP_REST_LENGTH = 42;

function computeRestLength({ isGroupHub, neighbors }: LayoutNode): number {
  return (
    (isGroupHub ? MEMBERSHIP_REST_LENGTH : CONNECTION_REST_LENGTH) * Math.sqrt(neighbors.length)
  );
}

/**
 * Returns the extension at which the force stops growing. The pressure that long links put on the
 * middle of a level grows with the square root of its size, so the limit shrinks at that rate.
 */
function computeMaxExtension(contactDistance: number, levelSize: number): number {
  const clusterLimit = (CLUSTER_MAX_EXTENSION_FACTOR * contactDistance) / Math.sqrt(levelSize);
  return Math.max(BASE_MAX_EXTENSION, clusterLimit);
}

function createSpring(
  source: LayoutNode,
  target: LayoutNode,
  weight: number,
  levelSize: number,
): Spring {
  // As in d3-force, the endpoint of lower degree sets the stiffness and moves more.
  const stiffness = (STIFFNESS * weight) / Math.min(source.weightedDegree, target.weightedDegree);
  const sourceShare = target.weightedDegree / (source.weightedDegree + target.weightedDegree);
  return {
    source,
    target,
    restLength: Math.max(computeRestLength(source), computeRestLength(target)),
    maxExtension: computeMaxExtension(source.radius + target.radius, levelSize),
    sourceStiffness: stiffness * sourceShare,
    targetStiffness: stiffness * (1 - sourceShare),
  };
}

/** Creates one spring per link. */
export function* createSprings(nodes: readonly LayoutNode[]): Steps<Spring[]> {
  const springs: Spring[] = [];
  const visitedNodes = new Set<LayoutNode>();
  yield* visitInSteps(nodes, (node) => {
    visitedNodes.add(node);
    node.neighbors.forEach((neighbor, index) => {
      if (!visitedNodes.has(neighbor)) return;
      springs.push(createSpring(node, neighbor, node.weights[index], nodes.length));
    });
    return 4 * node.neighbors.length;
  });
  return springs;
}

/** Pulls the endpoints together if they are more than `restLength` apart. Returns the cost. */
export function applySpring(spring: Spring): number {
  const { source, target, maxExtension, sourceStiffness, targetStiffness } = spring;
  const deltaX = target.x - source.x;
  const deltaY = target.y - source.y;
  const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  const extension = distance - spring.restLength;
  if (extension <= 0) return 0;

  const scale = (extension < maxExtension ? extension : maxExtension) / distance;
  source.velocityX += deltaX * scale * sourceStiffness;
  source.velocityY += deltaY * scale * sourceStiffness;
  target.velocityX -= deltaX * scale * targetStiffness;
  target.velocityY -= deltaY * scale * targetStiffness;
  return 1;
}
