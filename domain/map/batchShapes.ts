import { arrowStyle } from '../../constants/mapTheme';
import { computeDistance } from '../layout/geometry';
import type { Closeness } from '../types';
import { getOuterRadius, type Dot, type Emphasis, type Line } from './drawing';
import { formatPathPoint, formatRelativeCircle } from './pathData';

type DotBatch = { closeness: Closeness; radius: number; path: string };

/** The path data of everything that has one emphasis. */
export type ShapeLayer = {
  lineCount: number;
  linePaths: string[];
  arrowPath: string;
  dotBatches: DotBatch[];
};

export type Shapes = {
  layers: Record<Emphasis, ShapeLayer>;
  glowingDots: Dot[];
  ringedDots: Dot[];
};

const SEGMENTS_PER_PATH = 256;
/** Past this many paths in a layer, each path takes more segments instead. */
const MAX_LINE_PATH_COUNT = 48;
const MAX_GLOW_COUNT = 120;
const MIN_ARROW_DOT_RADIUS = 4;
const MIN_ARROW_LINE_LENGTH = 20;

function formatArrow({ source, target }: Line): string {
  const length = computeDistance(source, target);
  if (length - getOuterRadius(source) - getOuterRadius(target) < MIN_ARROW_LINE_LENGTH) return '';
  const unitX = (source.x - target.x) / length;
  const unitY = (source.y - target.y) / length;
  const formatCorner = (distance: number, offset: number): string =>
    formatPathPoint(
      target.x + unitX * distance - unitY * offset,
      target.y + unitY * distance + unitX * offset,
    );
  const { halfWidth } = arrowStyle;
  const tip = getOuterRadius(target) + arrowStyle.gap;
  const base = tip + arrowStyle.length;
  return `M${formatCorner(base, halfWidth)}L${formatCorner(tip, 0)}L${formatCorner(base, -halfWidth)}`;
}

function batchLines(lines: readonly Line[]): string[] {
  const segments = lines.map((line) => line.source.pathPoint + 'L' + line.target.pathPoint);
  const batchSize = Math.max(SEGMENTS_PER_PATH, Math.ceil(lines.length / MAX_LINE_PATH_COUNT));
  const paths: string[] = [];
  for (let offset = 0; offset < segments.length; offset += batchSize) {
    paths.push('M' + segments.slice(offset, offset + batchSize).join('M'));
  }
  return paths;
}

/** Within a layer, dots of equal closeness have equal radii. */
function batchDots(dots: readonly Dot[]): DotBatch[] {
  const dotsByCloseness: Record<Closeness, Dot[]> = { 1: [], 2: [], 3: [], 4: [], 5: [] };
  dots.forEach((dot) => dotsByCloseness[dot.closeness].push(dot));
  return Object.values(dotsByCloseness)
    .filter((batch) => batch.length > 0)
    .map((batch) => {
      const { closeness, radius } = batch[0];
      const circle = formatRelativeCircle(radius);
      const path = `M${batch.map((dot) => dot.pathPoint).join(`${circle}M`)}${circle}`;
      return { closeness, radius, path };
    });
}

function batchLayer(dots: readonly Dot[], lines: readonly Line[]): ShapeLayer {
  const arrowLines = lines.filter(
    ({ link, target }) =>
      link.isDirected && target.radius >= MIN_ARROW_DOT_RADIUS && link.emphasis !== 'dimmed',
  );
  return {
    lineCount: lines.length,
    linePaths: batchLines(lines),
    arrowPath: arrowLines.map(formatArrow).join(''),
    dotBatches: batchDots(dots),
  };
}

/** Merges any number of dots and lines into a bounded number of shapes. */
export function batchShapes(dots: readonly Dot[], lines: readonly Line[]): Shapes {
  const layerDots: Record<Emphasis, Dot[]> = { dimmed: [], normal: [], highlighted: [] };
  const layerLines: Record<Emphasis, Line[]> = { dimmed: [], normal: [], highlighted: [] };
  dots.forEach((dot) => layerDots[dot.emphasis].push(dot));
  lines.forEach((line) => layerLines[line.link.emphasis].push(line));
  const undimmedDots = layerDots.highlighted.concat(layerDots.normal);

  return {
    layers: {
      dimmed: batchLayer(layerDots.dimmed, layerLines.dimmed),
      normal: batchLayer(layerDots.normal, layerLines.normal),
      highlighted: batchLayer(layerDots.highlighted, layerLines.highlighted),
    },
    glowingDots: undimmedDots.length <= MAX_GLOW_COUNT ? undimmedDots : [],
    ringedDots: layerDots.highlighted,
  };
}
