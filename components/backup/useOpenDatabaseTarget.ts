import { useDatabaseContext } from '../../hooks/useDatabaseContext';
import { countCurrentRows, replaceAllData } from '../../store/backup';
import { useAppDispatch } from '../../store/hooks';
import type { RestoreTarget } from './useRestoreFlow';

/** Restores into the open database, then switches to a new store with empty caches. */
export function useOpenDatabaseTarget(): RestoreTarget {
  const dispatch = useAppDispatch();
  const { switchDatabase } = useDatabaseContext();
  return {
    countRows: () => dispatch(countCurrentRows()),
    replaceData: async (backup, onProgress) =>
      switchDatabase(await dispatch(replaceAllData(backup, onProgress))),
  };
}
