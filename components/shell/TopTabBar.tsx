import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TAB_ICONS: Record<string, IconName> = {
  index: 'map-outline',
  people: 'people-outline',
  journal: 'book-outline',
  insights: 'analytics-outline',
  settings: 'settings-outline',
};

/** A tab whose `tabBarBadge` option is set shows a dot; screen readers hear the badge's text. */
export function TopTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  function handleTabPress(routeName: string): void {
    Keyboard.dismiss();
    navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingTop: insets.top }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarBadge } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? colors.accent : colors.textTertiary;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={tabBarBadge === undefined ? title : `${title}, ${tabBarBadge}`}
            aria-selected={isSelected}
            onPress={() => handleTabPress(route.name)}
            style={styles.tab}
          >
            <View>
              <Icon name={TAB_ICONS[route.name]} size={21} color={color} />
              {tabBarBadge !== undefined && <View style={styles.badge} />}
            </View>
            <AppText variant="label" color={color} allowFontScaling={false} style={styles.label}>
              {title}
            </AppText>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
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
