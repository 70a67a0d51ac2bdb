import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

type Props = { label: string; value: string; onPress?(): unknown };

/** A label and its value. A value that does not fit beside the label wraps below it. */
export function DetailRow({ label, value, onPress }: Props): ReactNode {
  const content = (
    <>
      <AppText color={colors.textSecondary} style={styles.text}>
        {label}
      </AppText>
      <AppText selectable={!onPress} color={onPress && colors.accent} style={styles.text}>
        {value}
      </AppText>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable role="link" onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: 13,
  },
  text: { maxWidth: '100%' },
});
