import type { Random } from '../random';
import { coarsenLevel } from './coarsenLevel';
import { computeDistance } from './geometry';
import type { LayoutNode } from './layoutNode';
import { simulateForces } from './simulateForces';
import { scaleProgress, type Steps, visitInSteps } from './steps';

/** The shift, in cluster radii, of a node whose links all lead to one other cluster. */
const LINK_SHIFT = 1.3;
/** Applied once per level, which gives a large map a portrait shape. */
const PORTRAIT_STRETCH = { x: 1, y: 1.08 };
/** Opens gaps between the communities of a large map, so that they stand apart in the far view. */
const SEPARATING_STRETCH = { x: 1.3, y: 1.5 };
const MAX_COMPACT_NODE_COUNT = 120;
const COARSE_ITERATION_COUNT = 20;
const COARSE_LEVEL_PROGRESS = 0.25;

/** Scatters each node over its cluster's disc, shifted toward the clusters that it is linked to. */
function initializePositions(
  nodes: readonly LayoutNode[],
  clusters: readonly LayoutNode[],
  random: Random,
): Steps {
  return visitInSteps(nodes, (node) => {
    const cluster = clusters[node.clusterIndex];
    const angle = 2 * Math.PI * random();
    const distance = cluster.radius * Math.sqrt(random());
    node.x = cluster.x + distance * Math.cos(angle);
    node.y = cluster.y + distance * Math.sin(angle);

    node.neighbors.forEach((neighbor, index) => {
      const other = clusters[neighbor.clusterIndex];
      if (other === cluster) return;
      const shift = (LINK_SHIFT * cluster.radius * node.weights[index]) / node.weightedDegree;
      const scale = shift / (computeDistance(cluster, other) + 1);
      node.x += (other.x - cluster.x) * scale;
      node.y += (other.y - cluster.y) * scale;
    });
    return node.neighbors.length;
  });
}

/** Lays out the next coarser level recursively, then refines `nodes` from its positions. */
export function* layOutLevel(
  nodes: readonly LayoutNode[],
  iterationCount: number,
  random: Random,
): Steps {
  if (nodes.length === 1) return;
  const clusters = yield* coarsenLevel(nodes);
  const coarseSteps = layOutLevel(clusters, COARSE_ITERATION_COUNT, random);
  yield* scaleProgress(coarseSteps, 0, COARSE_LEVEL_PROGRESS);
  const isLargeFinestLevel =
    nodes.length > MAX_COMPACT_NODE_COUNT && nodes.every(({ mass }) => mass === 1);
  const stretch = isLargeFinestLevel ? SEPARATING_STRETCH : PORTRAIT_STRETCH;
  clusters.forEach((cluster) => {
    cluster.x *= stretch.x;
    cluster.y *= stretch.y;
  });
  yield* initializePositions(nodes, clusters, random);
  yield* scaleProgress(simulateForces(nodes, iterationCount), COARSE_LEVEL_PROGRESS, 1);
}
