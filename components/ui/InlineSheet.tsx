import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, radii, shadows, spacing } from '../../constants/theme';

export type InlineSheetProps = {
  /** Called after the user drags the sheet shut. */
  onClose(): void;
  /** Reports the height that the sheet covers. */
  onHeightChange?(height: number): void;
  /** The limit of the sheet's height, as a fraction of the app's height. */
  maxHeightRatio?: number;
  children: ReactNode;
};

const HANDLE_HEIGHT = 22;
const ANIMATION_CONFIG = { duration: durations.normal };

/** A sheet as tall as its content, at the bottom of its parent. What is above it stays usable. */
export function InlineSheet({
  onClose,
  onHeightChange,
  maxHeightRatio = 0.88,
  children,
}: InlineSheetProps): ReactNode {
  const maxHeight = useSafeAreaFrame().height * maxHeightRatio - HANDLE_HEIGHT;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.md);

  return (
    <BottomSheet
      // The defaults would merge the content into one "slider" element for screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      enableContentPanningGesture={false}
      enableOverDrag={false}
      animationConfigs={ANIMATION_CONFIG}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={onClose}
    >
      <BottomSheetView>
        <View
          onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height + HANDLE_HEIGHT)}
          style={[styles.content, { maxHeight, paddingBottom }]}
        >
          {children}
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

function SheetBackground(): ReactNode {
  return <View style={styles.background} />;
}

function SheetHandle(): ReactNode {
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.accentDivider,
    backgroundColor: colors.surface,
    boxShadow: shadows.elevated,
    pointerEvents: 'none',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: spacing.sm },
  handleIndicator: {
    width: 42,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: 20 },
});
