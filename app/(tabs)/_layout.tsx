import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useIsExportOverdue } from '../../components/backup/useIsExportOverdue';
import { TopTabBar } from '../../components/shell/TopTabBar';
import { useIdlePeriodCount } from '../../components/shell/useIdlePeriodCount';

/** After launch these mount in the background, one in each idle period. */
const PRELOAD_ORDER = ['people', 'journal', 'insights', 'settings'];

export default function TabsLayout(): ReactNode {
  const settingsBadge = useIsExportOverdue() ? 'time for a backup' : undefined;
  const preloadedNames = PRELOAD_ORDER.slice(0, useIdlePeriodCount(PRELOAD_ORDER.length));
  return (
    <Tabs
      tabBar={(props) => <TopTabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarPosition: 'top',
        lazy: !preloadedNames.includes(route.name),
      })}
    >
      <Tabs.Screen name="index" options={{ title: 'Map' }} />
      <Tabs.Screen name="people" options={{ title: 'People' }} />
      <Tabs.Screen name="journal" options={{ title: 'Journal' }} />
      <Tabs.Screen name="insights" options={{ title: 'Insights' }} />
      <Tabs.Screen name="settings" options={{ title: 'Settings', tabBarBadge: settingsBadge }} />
    </Tabs>
  );
}
