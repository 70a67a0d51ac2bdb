import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Props = {
  routeName: string;
  title?: string;
  /** Shown as a dot; screen readers hear its text. */
  badge?: string | number;
  isSelected: boolean;
  onPress(routeName: string): void;
};

const TAB_ICONS: Record<string, IconName> = {
  index: 'map-outline',
  people: 'people-outline',
  journal: 'book-outline',
  insights: 'analytics-outline',
  settings: 'settings-outline',
};

export function TabButton({ routeName, title, badge, isSelected, onPress }: Props): ReactNode {
  const color = isSelected ? colors.accent : colors.textTertiary;
  return (
    <Touchable
      role="tab"
      aria-label={badge === undefined ? title : `${title}, ${badge}`}
      aria-selected={isSelected}
      onPress={() => onPress(routeName)}
      style={styles.tab}
    >
      <View>
        <Icon name={TAB_ICONS[routeName]} size={21} color={color} />
        {badge !== undefined && <View style={styles.badge} />}
      </View>
      <AppText variant="label" color={color} allowFontScaling={false} style={styles.label}>
        {title}
      </AppText>
      {isSelected && <View style={styles.indicator} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: 1 },
  label: { fontSize: 10.5, letterSpacing: 0.7 },
  indicator: {
    position: 'absolute',
    bottom: -1,
    width: 52,
    height: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.indicatorGlow,
  },
  badge: {
    position: 'absolute',
    top: -1,
    right: -7,
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.indicatorGlow,
  },
});
