import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { PersonDraftPrompt } from '../components/people/form/PersonDraftPrompt';
import { ReminderSynchronizer } from '../components/reminder/ReminderSynchronizer';
import { QuickActionRouter } from '../components/shortcuts/QuickActionRouter';
import { colors } from '../constants/theme';
import { useDatabaseContext } from '../hooks/useDatabaseContext';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

/** Puts the tabs beneath a screen that a link opens, so that Back leads into the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const { generation } = useDatabaseContext();
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack key={generation} screenOptions={{ headerShown: false }} />
      <QuickActionRouter />
      <PersonDraftPrompt />
      <ReminderSynchronizer />
    </ThemeProvider>
  );
}
