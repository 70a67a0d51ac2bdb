import type { Graph } from '../graph/buildGraph';
import { batchShapes, type ShapeLayer } from '../map/batchShapes';
import { createDot, type Dot, type Line } from '../map/drawing';
import { computeBounds, getCenter } from '../map/rect';
import type { Positions } from '../types';
import type { Cluster } from './findClusters';

/** More dots than this merge into a blot, so a larger cluster is sampled evenly. */
const MAX_DOT_COUNT = 400;
const MAX_DOT_SCALE = 0.34;
const MARGIN = 5;

/** Draws `cluster` at its map positions, scaled into a square of side `size`. */
export function buildClusterThumbnail(
  { nodes, incidentEdges }: Graph,
  cluster: Cluster,
  positions: Positions,
  size: number,
): ShapeLayer {
  const stride = Math.ceil(cluster.nodeIndexes.length / MAX_DOT_COUNT);
  const nodeIndexes = cluster.nodeIndexes.filter(
    (nodeIndex, index) => index % stride === 0 && nodes[nodeIndex].id in positions,
  );
  const points = nodeIndexes.map((nodeIndex) => positions[nodes[nodeIndex].id]);
  const bounds = computeBounds(points);
  const center = getCenter(bounds);
  const scale = (size - 2 * MARGIN) / Math.max(bounds.width, bounds.height, 1);
  const dotScale = Math.min(MAX_DOT_SCALE, 1.3 / Math.sqrt(points.length));

  const dotsByNodeIndex = new Map<number, Dot>();
  nodeIndexes.forEach((nodeIndex, index) => {
    const point = {
      x: size / 2 + (points[index].x - center.x) * scale,
      y: size / 2 + (points[index].y - center.y) * scale,
    };
    const dot = createDot({ ...nodes[nodeIndex], emphasis: 'normal' }, point, dotScale);
    dotsByNodeIndex.set(nodeIndex, dot);
  });

  const lines: Line[] = [];
  dotsByNodeIndex.forEach((source, nodeIndex) =>
    incidentEdges[nodeIndex].forEach(({ sourceIndex, targetIndex, connection }) => {
      const target = dotsByNodeIndex.get(targetIndex);
      if (sourceIndex !== nodeIndex || !target) return;
      const { id } = connection;
      lines.push({
        source,
        target,
        link: { id, label: null, isDirected: false, emphasis: 'normal' },
      });
    }),
  );
  return batchShapes([...dotsByNodeIndex.values()], lines).layers.normal;
}
