import { MAX_BACKUP_BYTES } from '../../constants/limits';
import {
  DamagedBackupError,
  NewerBackupError,
  OversizedBackupError,
  TruncatedBackupError,
  UnrecognizedBackupError,
  type DamageLocation,
} from '../../domain/backup/errors';
import { formatLongDate } from '../../domain/formatting';

export const SIZE_LIMIT_LABEL = `${MAX_BACKUP_BYTES / 1024 ** 2} MB`;

/** Maps the reason that a picked file was refused to the user's words. */
export function describeRefusal(error: unknown): { title: string; message: string } {
  if (error instanceof UnrecognizedBackupError) {
    return {
      title: 'This isn’t a Kithmap backup',
      message: 'Look for a file whose name starts with “kithmap-backup”.',
    };
  }
  if (error instanceof TruncatedBackupError) {
    return {
      title: 'This backup is cut short',
      message: 'The end of the file is missing. Copy or download it again.',
    };
  }
  if (error instanceof NewerBackupError) {
    return {
      title: 'This backup comes from a newer Kithmap',
      message: 'Update the app, then try again.',
    };
  }
  if (error instanceof OversizedBackupError) {
    return {
      title: 'This file is too large',
      message: `Kithmap restores backups of up to ${SIZE_LIMIT_LABEL}.`,
    };
  }
  if (error instanceof DamagedBackupError) {
    return {
      title: 'This backup is damaged',
      message: `Something is wrong with ${describeLocation(error.location)}. Try another backup.`,
    };
  }
  return {
    title: 'This file couldn’t be read',
    message: 'If it’s in a cloud drive, download it to this phone first.',
  };
}

function describeLocation({ section, name, date }: DamageLocation): string {
  const person = name ?? 'someone';
  const entry = date ? `the journal entry for ${formatLongDate(date)}` : 'a journal entry';
  const descriptions: Record<DamageLocation['section'], string> = {
    syntax: 'its contents, which may have been edited',
    exportedAt: 'its date',
    people: `${person}’s details`,
    connections: `one of ${person}’s connections`,
    groups: name ? `the group “${name}”` : 'a group',
    tags: name ? `the tag “${name}”` : 'a tag',
    personGroups: `${person}’s groups`,
    personTags: `${person}’s tags`,
    fieldDefs: name ? `the custom field “${name}”` : 'a custom field',
    fieldValues: `${person}’s custom fields`,
    entries: entry,
    entryPeople: `${person}’s part of ${entry}`,
    settings: 'its reminder settings',
  };
  return descriptions[section];
}
