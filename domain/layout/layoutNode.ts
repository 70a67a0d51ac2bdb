import { PERSON_RADIUS } from './spacing';

/** A person, a group's hub, or a cluster of nodes of the next finer level. */
export type LayoutNode = {
  x: number;
  y: number;
  velocityX: number;
  velocityY: number;
  /** The number of finest-level nodes that this node stands for. */
  mass: number;
  radius: number;
  /** A hub is linked to the members of one group. It attracts them but takes up no space. */
  isGroupHub: boolean;
  neighbors: LayoutNode[];
  /** `weights[i]` belongs to the link to `neighbors[i]`. */
  weights: number[];
  weightedDegree: number;
  /** The index of this node's cluster in the next coarser level. */
  clusterIndex: number;
  /** Candidates for repulsion. Each pair is listed on only one of its nodes. */
  nearbyNodes: LayoutNode[];
  /** The distance to the nearest node, once `normalizeSpacing` has measured it. */
  nearestDistance: number;
};

export function createLayoutNode(mass: number, isGroupHub = false): LayoutNode {
  return {
    x: 0,
    y: 0,
    velocityX: 0,
    velocityY: 0,
    mass,
    radius: PERSON_RADIUS * Math.sqrt(mass),
    isGroupHub,
    neighbors: [],
    weights: [],
    weightedDegree: 0,
    clusterIndex: 0,
    nearbyNodes: [],
    nearestDistance: Infinity,
  };
}

/** Adds one direction of a link. */
export function addNeighbor(node: LayoutNode, neighbor: LayoutNode, weight: number): void {
  node.neighbors.push(neighbor);
  node.weights.push(weight);
  node.weightedDegree += weight;
}
