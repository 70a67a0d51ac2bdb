import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { durations } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { OverlayStackContext } from './OverlayHost';

type Props = { label: string; onClose(): void; children: ReactNode };

/**
 * Covers the app while it is mounted and its screen is focused. It is not a native modal, so toasts
 * and the lock screen stay above it. `children` render through a portal, one commit late: keep the
 * state of a controlled input inside them.
 */
export function Overlay(props: Props): ReactNode {
  return useIsScreenFocused() && <OpenOverlay {...props} />;
}

function OpenOverlay({ label, onClose, children }: Props): ReactNode {
  const overlayId = useId();
  const { overlayIds, setOverlayIds } = useRequiredContext(OverlayStackContext, 'OverlayHost');
  const isCovered = overlayIds.slice(0, -1).includes(overlayId);
  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return (
    <Portal>
      <Animated.View
        key={overlayId}
        role="dialog"
        aria-modal={!isCovered}
        aria-label={label}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(durations.fast)}
        exiting={FadeOut.duration(durations.fast)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
