import { createContext } from 'react';

import type { Database } from '../db/database';
import { useRequiredContext } from './useRequiredContext';

type DatabaseContextValue = {
  /** Increases with each `switchDatabase`. The screens are keyed on it, so they remount. */
  generation: number;
  /** Replaces the store with a new one over the `Database` that a restore returned. */
  switchDatabase(database: Database): Promise<void>;
};

export const DatabaseContext = createContext<DatabaseContextValue | null>(null);

export function useDatabaseContext(): DatabaseContextValue {
  return useRequiredContext(DatabaseContext, 'DatabaseGate');
}
