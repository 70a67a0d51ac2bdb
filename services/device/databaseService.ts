import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from '../databaseService';

const DATABASE_NAME = 'kithmap.db';

export const databaseService: DatabaseService = {
  // Android shares cached handles, and collecting one wrapper closes them all.
  openConnection: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),
};
