import { subDays } from 'date-fns/subDays';

import { SCHEMA_VERSION } from '../../constants/limits';
import { EXPORT_STATUS, type ExportStatus } from '../../domain/backup/exportStatus';
import type { DatabaseService } from '../../services/databaseService';
import { createSampleSnapshot } from '../datasets/createSampleSnapshot';
import type { FakeServices } from '../fakes/fakeServices';
import { interceptStatements } from '../fakes/interceptStatements';
import type { Scenario } from './scenario';

function simulateFullDisk(service: DatabaseService): DatabaseService {
  return {
    ...service,
    openConnection: async () =>
      interceptStatements(await service.openConnection(), (source) => {
        if (source === 'COMMIT') throw new Error('database or disk is full');
      }),
  };
}

/** Fails the first attempt of each launch, so a retry succeeds. */
function simulateOpenFailure(service: DatabaseService): DatabaseService {
  let hasFailed = false;
  return {
    ...service,
    async openConnection() {
      if (hasFailed) return service.openConnection();
      hasFailed = true;
      throw new Error('unable to open database file');
    },
  };
}

/** Fails every statement of each launch until a backup is restored. */
function simulateCorruption(service: DatabaseService): DatabaseService {
  let isCorrupt = true;
  return {
    openConnection: async () =>
      interceptStatements(await service.openConnection(), () => {
        if (isCorrupt) throw new Error('database disk image is malformed');
      }),
    async replaceDamagedDatabase(populate) {
      await service.replaceDamagedDatabase(populate);
      isCorrupt = false;
    },
  };
}

function simulateNewerVersion(service: DatabaseService): DatabaseService {
  return {
    ...service,
    async openConnection() {
      const connection = await service.openConnection();
      await connection.runAsync('UPDATE settings SET schemaVersion = ?', [SCHEMA_VERSION + 1]);
      return connection;
    },
  };
}

/** Never completes a statement in the middle of a restore. */
function simulateStalledRestore(service: DatabaseService): DatabaseService {
  return {
    ...service,
    openConnection: async () =>
      interceptStatements(await service.openConnection(), (source) =>
        source === 'DELETE FROM connections' ? new Promise(() => undefined) : undefined,
      ),
  };
}

/** Throws in an effect of the first mount, so reopening succeeds. */
function simulateCrash({ quickActionService }: FakeServices): void {
  const { registerActions } = quickActionService;
  quickActionService.registerActions = () => {
    quickActionService.registerActions = registerActions;
    throw new Error('Simulated failure in registerActions');
  };
}

const OVERDUE_EXPORT_STATUS: ExportStatus = {
  lastExportedAt: subDays(new Date(), 45).toISOString(),
  firstUnexportedChangeAt: subDays(new Date(), 42).toISOString(),
};

export const storageScenarios: Record<string, Scenario> = {
  'disk-full': { createSnapshot: createSampleSnapshot, wrapDatabaseService: simulateFullDisk },
  'cannot-open': { createSnapshot: createSampleSnapshot, wrapDatabaseService: simulateOpenFailure },
  corrupt: { wrapDatabaseService: simulateCorruption },
  'newer-version': { wrapDatabaseService: simulateNewerVersion },
  crash: { createSnapshot: createSampleSnapshot, configureFakes: simulateCrash },
  'restore-stalled': {
    createSnapshot: createSampleSnapshot,
    wrapDatabaseService: simulateStalledRestore,
  },
  'export-failure': {
    createSnapshot: createSampleSnapshot,
    backupFileOverrides: { saveFileToDirectory: () => Promise.reject(new Error('ENOSPC')) },
  },
  'export-overdue': {
    createSnapshot: createSampleSnapshot,
    deviceValues: { [EXPORT_STATUS.key]: OVERDUE_EXPORT_STATUS },
  },
};
