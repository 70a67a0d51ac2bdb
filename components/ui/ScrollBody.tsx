import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

type Props = { children: ReactNode };

/** The body of a sheet or dialog: as tall as its content, and scrolling once space runs out. */
export function ScrollBody({ children }: Props): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      style={styles.body}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md },
});
