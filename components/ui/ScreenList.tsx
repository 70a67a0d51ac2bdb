import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

type Props<Item> = FlashListProps<Item> & {
  /** The list scrolls to its top when this changes, such as a search query or sort order. */
  scrollResetKey?: string;
};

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
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
