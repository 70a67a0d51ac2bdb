import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { TabButton } from './TabButton';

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
        return (
          <TabButton
            key={route.key}
            routeName={route.name}
            title={title}
            badge={tabBarBadge}
            isSelected={index === state.index}
            onPress={handleTabPress}
          />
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
});
