import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Size } from '../../domain/types';

type Props = Omit<ViewProps, 'onLayout'> & { onSizeChange(size: Size): void };

/** Reports its size in whole points: before its first frame, and after each later layout. */
export function MeasuredView({ onSizeChange, ...viewProps }: Props): ReactNode {
  const viewRef = useRef<View>(null);

  function reportSize({ width, height }: Size): void {
    // A hidden screen can report an empty layout, and an `Svg` without an area crashes.
    if (width > 0 && height > 0) {
      onSizeChange({ width: Math.round(width), height: Math.round(height) });
    }
  }

  const reportInitialSize = useEffectEvent(() => {
    const view = viewRef.current;
    if (view) reportSize({ width: view.offsetWidth, height: view.offsetHeight });
  });
  useLayoutEffect(() => reportInitialSize(), []);

  return (
    <View ref={viewRef} onLayout={(event) => reportSize(event.nativeEvent.layout)} {...viewProps} />
  );
}
