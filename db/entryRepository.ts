import { isEntryEmpty, type Attendee, type EntryContent } from '../domain/journal/entryContent';
import type { Entry, LocalDate } from '../domain/types';
import type { Database } from './database';
import { insertRows, updateRow } from './rowWriter';
import type { SqlExecutor } from './sqlExecutor';

export type EntrySubmission = { date: LocalDate; content: EntryContent };
export type EntrySaveResult = { hasAttendanceChanged: boolean };

/** Returns null if `date` has no entry. */
export function getEntryContent(database: Database, date: LocalDate): Promise<EntryContent | null> {
  return database.enqueueRead(async (sql) => {
    const entry = await sql.getRow<Pick<Entry, 'id' | 'text'>>(
      'SELECT id, text FROM entries WHERE date = ?',
      [date],
    );
    if (entry === null) return null;
    const attendees = await sql.getRows<Attendee>(
      `SELECT personId, ifnull(note, '') AS note FROM entryPeople WHERE entryId = ? ORDER BY rowid`,
      [entry.id],
    );
    return { text: entry.text, attendees };
  });
}

/** Replaces or creates the entry of `date`. Empty `content` deletes it, so none is ever stored. */
export function saveEntry(
  database: Database,
  { date, content }: EntrySubmission,
): Promise<EntrySaveResult> {
  return database.enqueueDeletion(async (sql) => {
    const previousIds = await readAttendeeIds(sql, date);
    if (isEntryEmpty(content)) {
      await sql.runStatement('DELETE FROM entries WHERE date = ?', [date]);
    } else {
      const text = content.text.trim() === '' ? '' : content.text;
      const entryId = await upsertEntry(sql, { id: database.createId(), date, text });
      await replaceAttendees(sql, entryId, content.attendees);
    }
    const personIds = content.attendees.map((attendee) => attendee.personId);
    return { hasAttendanceChanged: personIds.join() !== previousIds.join() };
  });
}

/** Deletes the entries that would have no text and no attendees without `personId`. */
export async function deleteEntriesWithOnlyPerson(
  sql: SqlExecutor,
  personId: string,
): Promise<void> {
  await sql.runStatement(
    `DELETE FROM entries
     WHERE id IN (SELECT entryId FROM entryPeople WHERE personId = ?1)
       AND NOT EXISTS (SELECT 1 FROM entryPeople WHERE entryId = entries.id AND personId <> ?1)
       AND text = ''`,
    [personId],
  );
}

function readAttendeeIds(sql: SqlExecutor, date: LocalDate): Promise<string[]> {
  return sql.getJson(
    `SELECT json_group_array(personId ORDER BY rowid) FROM entryPeople
     WHERE entryId = (SELECT id FROM entries WHERE date = ?)`,
    [date],
  );
}

/** Returns the id of the entry: its existing one, or else `id`. */
async function upsertEntry(
  sql: SqlExecutor,
  { id, date, text }: Omit<Entry, 'updatedAt'>,
): Promise<string> {
  const updatedAt = new Date().toISOString();
  const key = await sql.getRow<{ id: string }>('SELECT id FROM entries WHERE date = ?', [date]);
  if (key === null) await insertRows(sql, 'entries', [{ id, date, text, updatedAt }]);
  else await updateRow(sql, 'entries', key, { text, updatedAt });
  return key?.id ?? id;
}

/** Skips attendees who were deleted while the entry was open. */
async function replaceAttendees(
  sql: SqlExecutor,
  entryId: string,
  attendees: readonly Attendee[],
): Promise<void> {
  const existingIds = await sql.getJson<string[]>(
    'SELECT json_group_array(id) FROM people WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(attendees.map((attendee) => attendee.personId))],
  );
  const rows = attendees
    .filter(({ personId }) => existingIds.includes(personId))
    .map(({ personId, note }) => ({ entryId, personId, note: note.trim() === '' ? null : note }));
  await sql.runStatement('DELETE FROM entryPeople WHERE entryId = ?', [entryId]);
  await insertRows(sql, 'entryPeople', rows);
}
