import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Props = { leading: ReactNode; onPress(): void; children: ReactNode };

/** A pressable row with a chevron, for content other than a title and a subtitle. */
export function DisclosureRow({ leading, onPress, children }: Props): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.content}>{children}</View>
      <Icon name="chevron-forward" size={18} color={colors.textTertiary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, paddingVertical: spacing.ms },
  content: { flex: 1 },
});
