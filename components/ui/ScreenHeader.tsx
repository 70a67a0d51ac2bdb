import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  title?: string;
  /** "close" suits a form or picker that is dismissed; "back" suits a screen that is read. */
  dismissKind?: 'back' | 'close';
  onDismiss?(): unknown;
  /** The actions at the trailing edge. */
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  dismissKind = 'back',
  onDismiss = router.back,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.side}>
        {dismissKind === 'back' ? (
          <IconButton icon="chevron-back" label="Back" color={colors.accent} onPress={onDismiss} />
        ) : (
          <IconButton icon="close" label="Close" onPress={onDismiss} />
        )}
      </View>
      {title !== undefined && (
        <AppText
          variant="heading"
          role="heading"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  side: { minWidth: 68, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
  title: { flex: 1 },
});
