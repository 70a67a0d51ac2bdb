import type { DeviceValues } from '../../domain/deviceValues';
import type { LocalDate, Snapshot } from '../../domain/types';
import type { BackupFileService } from '../../services/backupFileService';
import type { DatabaseService } from '../../services/databaseService';
import type { FakeServices } from '../fakes/fakeServices';

/** A state of the phone that the preview opens with `/?scenario=<name>`. */
export type Scenario = {
  /** Seeds the database on first use. */
  createSnapshot?(today: LocalDate): Snapshot;
  /** Seeds the database on first use. */
  deviceValues?: DeviceValues;
  /** Runs at every launch, before the app renders. */
  configureFakes?(fakes: FakeServices): void;
  backupFileOverrides?: Partial<BackupFileService>;
  wrapDatabaseService?(databaseService: DatabaseService): DatabaseService;
};
