import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { spacing } from '../../constants/theme';
import { Divider } from '../ui/Divider';

/** A virtualized list that is as tall as its rows until space runs out, which FlashList cannot be. */
export function SheetList<Item>(props: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      alwaysBounceVertical={false}
      indicatorStyle="white"
      windowSize={7}
      ItemSeparatorComponent={Divider}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The list extends into the sheet's padding, so that it does not clip the avatars' glow.
  list: { flexGrow: 0, flexShrink: 1, marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
  content: { paddingHorizontal: spacing.md },
});
