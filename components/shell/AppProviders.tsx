import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { colors } from '../../constants/theme';
import { ServicesContext } from '../../hooks/useServices';
import type { Services } from '../../services/services';
import { AppLockGate } from '../lock/AppLockGate';
import { DatabaseGate } from '../storage/DatabaseGate';
import { RootErrorBoundary } from '../storage/RootErrorBoundary';
import { OverlayHost } from '../ui/OverlayHost';
import { ToastHost } from '../ui/ToastHost';
import { TodayProvider } from './TodayProvider';

type Props = { services: Services; children: ReactNode };

/** Renders `children` once the database is open and the app is unlocked. */
export function AppProviders({ services, children }: Props): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <TodayProvider>
              <ToastHost>
                <DatabaseGate>
                  <AppLockGate>
                    <RootErrorBoundary>
                      <OverlayHost>{children}</OverlayHost>
                    </RootErrorBoundary>
                  </AppLockGate>
                </DatabaseGate>
              </ToastHost>
            </TodayProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
