import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { batchShapes } from '../../domain/map/batchShapes';
import { createDot, type DotSubject, type LineSubject } from '../../domain/map/drawing';
import { placeLabels } from '../../domain/map/labels/placeLabels';
import type { Point, Size } from '../../domain/types';
import { DrawingLabel } from './drawing/DrawingLabel';
import { ShapeCanvas } from './drawing/ShapeCanvas';
import { useLabelFontScale } from './drawing/useLabelFontScale';

/** `x` and `y` are in points from the drawing's top left corner. */
export type DrawingNode = DotSubject & Point;

/** The indexes refer to `nodes`. */
export type DrawingLink = LineSubject & { sourceIndex: number; targetIndex: number };

type Props = {
  size: Size;
  /** Where names compete for room, earlier nodes win. */
  nodes: readonly DrawingNode[];
  links: readonly DrawingLink[];
  /** Scales the radius of every dot. */
  dotScale?: number;
};

/**
 * A static, decorative drawing in the style of the map. Names and link labels are placed inside
 * `size` without overlaps; one that finds no room is left out.
 */
export function GraphDrawing({ size, nodes, links, dotScale = 1 }: Props): ReactNode {
  const textScale = useLabelFontScale();
  // An `Svg` without an area crashes on Android.
  if (!(size.width > 0 && size.height > 0)) return null;

  const bounds = { x: 0, y: 0, width: size.width, height: size.height };
  const dots = nodes.map((node) => createDot(node, node, dotScale));
  const lines = links.map((link) => ({
    source: dots[link.sourceIndex],
    target: dots[link.targetIndex],
    link,
  }));
  const labels = placeLabels({
    dots,
    lines,
    regions: [],
    bounds,
    visibleArea: bounds,
    edgeMargin: 0,
    obstacles: [],
    isOverview: false,
    textScale,
  });

  return (
    <View aria-hidden style={[styles.drawing, { width: size.width, height: size.height }]}>
      <ShapeCanvas bounds={bounds} shapes={batchShapes(dots, lines)} regions={[]} />
      {labels.map((label) => (
        <DrawingLabel key={`${label.kind}-${label.id}`} label={label} textScale={textScale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
