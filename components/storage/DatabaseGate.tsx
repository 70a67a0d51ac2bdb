import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { DatabaseContext } from '../../hooks/useDatabaseContext';
import { useServices } from '../../hooks/useServices';
import { createDatabaseController, type DatabaseState } from '../../store/databaseController';
import { useFontsSettled } from '../shell/useFontsSettled';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';

type Props = { children: ReactNode };

// In an effect this call could come after the splash screen has already hidden itself.
SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts and the database settle, then renders the outcome. */
export function DatabaseGate({ children }: Props): ReactNode {
  const { backupFileService, databaseService } = useServices();
  const [state, setState] = useState<DatabaseState>({ status: 'opening' });
  const [controller] = useState(() => createDatabaseController(databaseService, setState));
  const areFontsSettled = useFontsSettled();
  const isSettled = areFontsSettled && state.status !== 'opening';

  useEffect(() => {
    // If the deletion fails, the next launch repeats it.
    backupFileService.deleteCachedFiles().catch(() => undefined);
  }, [backupFileService]);

  useEffect(() => {
    controller.openDatabase();
  }, [controller]);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;

  if (state.status === 'failed') {
    return (
      <DatabaseErrorScreen
        error={state.error}
        isCorruptionConfirmed={state.isCorruptionConfirmed}
        controller={controller}
      />
    );
  }

  return (
    <DatabaseContext
      value={{ generation: state.generation, switchDatabase: controller.switchDatabase }}
    >
      <Provider store={state.store}>{children}</Provider>
    </DatabaseContext>
  );
}
