import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
  /** "display" suits a state that is the whole screen. */
  titleVariant?: 'display' | 'title';
  /** The buttons that offer the next step. */
  children?: ReactNode;
};

/** An empty, no-results or error state. Put it in a scrolling parent. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  titleVariant = 'title',
  children,
}: Props): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {icon && (
          <View style={styles.iconBadge}>
            <Icon name={icon} size={32} color={colors.accent} />
          </View>
        )}
        {illustration}
      </View>
      <AppText variant={titleVariant} role="heading" align="center">
        {title}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
  illustration: { alignItems: 'center', marginBottom: spacing.ms },
  iconBadge: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
