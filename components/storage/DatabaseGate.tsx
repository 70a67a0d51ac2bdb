import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { Database } from '../../db/database';
import { initializeDatabase } from '../../db/initializeDatabase';
import { DatabaseContext } from '../../hooks/useDatabaseContext';
import { useServices } from '../../hooks/useServices';
import { loadStore, type AppStore } from '../../store/loadStore';
import { useFontsSettled } from '../shell/useFontsSettled';

type Props = { children: ReactNode };

export function DatabaseGate({ children }: Props): ReactNode {
  const { databaseService } = useServices();
  const areFontsSettled = useFontsSettled();
  const [loaded, setLoaded] = useState<{ store: AppStore; generation: number } | null>(null);

  useEffect(() => {
    databaseService
      .openConnection()
      .then((connection) => initializeDatabase(connection, randomUUID))
      .then(loadStore)
      .then((store) => setLoaded({ store, generation: 0 }));
  }, [databaseService]);

  if (loaded === null || !areFontsSettled) return null;
  const { store, generation } = loaded;

  async function switchDatabase(database: Database): Promise<void> {
    setLoaded({ store: await loadStore(database), generation: generation + 1 });
  }

  return (
    <DatabaseContext value={{ generation, switchDatabase }}>
      <Provider store={store}>{children}</Provider>
    </DatabaseContext>
  );
}
