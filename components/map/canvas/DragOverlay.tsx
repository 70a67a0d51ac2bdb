import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { lineStyles } from '../../../constants/mapTheme';
import { toScreenPoint, type Camera } from '../../../domain/map/camera';
import type { DetachedDot } from '../../../domain/map/detachDot';
import type { Point } from '../../../domain/types';
import { DrawingLabel } from '../drawing/DrawingLabel';
import { SelectedDot } from './SelectedDot';

type Props = {
  detached: DetachedDot;
  /** In world coordinates. */
  dragPoint: SharedValue<Point>;
  sceneCamera: Camera;
  textScale: number;
};

/** Each line is a view that is updated on every frame. */
const MAX_LINE_COUNT = 100;
/** A line is a view of this length, stretched by a transform so that it needs no layout pass. */
const LINE_VIEW_LENGTH = 100;

/** Draws a dragged dot with its name and lines as plain views, which move without a redraw. */
export function DragOverlay({ detached, dragPoint, sceneCamera, textScale }: Props): ReactNode {
  const { dot, lines, nameLabel } = detached;
  const { x: originX, y: originY } = dot;
  const point = useDerivedValue(() => toScreenPoint(sceneCamera, dragPoint.get()));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: point.get().x - originX }, { translateY: point.get().y - originY }],
  }));

  return (
    <>
      {lines.slice(0, MAX_LINE_COUNT).map(({ source, target, link }) => {
        const { x, y, radius } = source === dot ? target : source;
        return <DragLine key={link.id} anchorX={x} anchorY={y} inset={radius} point={point} />;
      })}
      <Animated.View style={[styles.layer, offsetStyle]}>
        <SelectedDot dot={dot} />
        {nameLabel && <DrawingLabel label={nameLabel} textScale={textScale} />}
      </Animated.View>
    </>
  );
}

/** The line starts `inset` points from its anchor, at the rim of the dot there. */
type DragLineProps = {
  anchorX: number;
  anchorY: number;
  inset: number;
  point: DerivedValue<Point>;
};

function DragLine({ anchorX, anchorY, inset, point }: DragLineProps): ReactNode {
  const lineStyle = useAnimatedStyle(() => {
    const { x, y } = point.get();
    const length = Math.max(0, Math.hypot(x - anchorX, y - anchorY) - inset);
    return {
      transform: [
        { translateX: anchorX },
        { translateY: anchorY },
        { rotate: `${Math.atan2(y - anchorY, x - anchorX)}rad` },
        { translateX: inset + length / 2 },
        { scaleX: length / LINE_VIEW_LENGTH },
      ],
    };
  });
  return <Animated.View testID="drag-line" style={[styles.line, lineStyle]} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: {
    position: 'absolute',
    left: -LINE_VIEW_LENGTH / 2,
    top: -lineStyles.highlighted.width / 2,
    width: LINE_VIEW_LENGTH,
    height: lineStyles.highlighted.width,
    backgroundColor: lineStyles.highlighted.color,
    pointerEvents: 'none',
  },
});
