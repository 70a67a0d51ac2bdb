import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useIsExportOverdue } from '../../components/backup/useIsExportOverdue';
import { TopTabBar } from '../../components/shell/TopTabBar';

export default function TabsLayout(): ReactNode {
  const settingsBadge = useIsExportOverdue() ? 'time for a backup' : undefined;
  return (
    <Tabs
      tabBar={(props) => <TopTabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      <Tabs.Screen name="index" options={{ title: 'Map' }} />
      <Tabs.Screen name="people" options={{ title: 'People' }} />
      <Tabs.Screen name="journal" options={{ title: 'Journal' }} />
      <Tabs.Screen name="insights" options={{ title: 'Insights' }} />
      <Tabs.Screen name="settings" options={{ title: 'Settings', tabBarBadge: settingsBadge }} />
    </Tabs>
  );
}
