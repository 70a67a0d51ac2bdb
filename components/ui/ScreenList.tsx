import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

type Props<Item> = FlashListProps<Item> & {
  /** The list scrolls to its top when this changes, such as a search query or sort order. */
  scrollResetKey?: string;
};

/** How far beyond the viewport rows are mounted. A search or sort renders every mounted row. */
const DRAW_DISTANCE = 125;

/** Rows that wait to be recycled are also rendered again when the data changes. */
const MAX_RECYCLED_ROW_COUNT = 2;

/** By default, the first screenful mounts two rows per layout pass. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };

/** The padded, virtualized body of a screen. */
export function ScreenList<Item>({ scrollResetKey, ...listProps }: Props<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      // By default the list follows its first visible row when the data is reordered.
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={DRAW_DISTANCE}
      maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
      overrideProps={OVERRIDE_PROPS}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
