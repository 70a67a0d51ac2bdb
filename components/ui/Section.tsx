import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatInteger } from '../../domain/formatting';
import { AppText } from './AppText';
import { pickStyles } from './pickStyles';
import { TextButton } from './TextButton';

type Props = {
  title: string;
  count?: number;
  hint?: string;
  action?: { label: string; accessibilityLabel?: string; onPress(): unknown };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Section({ title, count, hint, action, style, children }: Props): ReactNode {
  return (
    <View style={[styles.section, style]}>
      <View style={pickStyles(styles, 'header', { headerWithAction: action !== undefined })}>
        <AppText variant="label" role="heading" style={styles.title}>
          {count === undefined ? title : `${title} · ${formatInteger(count)}`}
        </AppText>
        {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
        {action && <TextButton variant="captionStrong" {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // The action's touch target extends into the gaps around the header.
  headerWithAction: { marginVertical: -spacing.ms },
  title: { flexShrink: 1 },
});
