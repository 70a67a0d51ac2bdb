import type { Settings } from '../domain/types';
import type { Database } from './database';
import type { SqlExecutor } from './sqlExecutor';

type SettingsRow = Omit<Settings, 'reminderOn'> & { reminderOn: number };

export async function readSettings(sql: SqlExecutor): Promise<Settings> {
  const [row] = await sql.getRows<SettingsRow>(
    'SELECT reminderOn, reminderTime, overdueDays FROM settings',
  );
  return { ...row, reminderOn: row.reminderOn === 1 };
}

export async function writeSettings(sql: SqlExecutor, settings: Settings): Promise<void> {
  await sql.runStatement('UPDATE settings SET reminderOn = ?, reminderTime = ?, overdueDays = ?', [
    Number(settings.reminderOn),
    settings.reminderTime,
    settings.overdueDays,
  ]);
}

export function getSettings(database: Database): Promise<Settings> {
  return database.enqueueRead(readSettings);
}

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.enqueueTransaction(async (sql) =>
    writeSettings(sql, { ...(await readSettings(sql)), ...changes }),
  );
}
