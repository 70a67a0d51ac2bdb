import type { LocalDate, Snapshot } from '../types';

/** What identifies an invalid part of a backup to the user. */
export type DamageLocation = {
  section: keyof Snapshot | 'exportedAt' | 'syntax';
  /** The row's own name, or the name of a person whom it references. */
  name?: string;
  /** The date of the entry that the row is or references. */
  date?: LocalDate;
};

export class UnrecognizedBackupError extends Error {
  override name = 'UnrecognizedBackupError';
}

export class TruncatedBackupError extends Error {
  override name = 'TruncatedBackupError';
}

export class NewerBackupError extends Error {
  override name = 'NewerBackupError';
}

export class OversizedBackupError extends Error {
  override name = 'OversizedBackupError';
}

export class DamagedBackupError extends Error {
  override name = 'DamagedBackupError';
  readonly location: DamageLocation;

  constructor(message: string, location: DamageLocation) {
    super(message);
    this.location = location;
  }
}
