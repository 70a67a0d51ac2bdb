import {
  extractEntryExcerpt,
  getMentionKey,
  type AttendedEntry,
  type EntryExcerpt,
} from '../domain/recall/extractEntryExcerpt';
import type { LocalDate } from '../domain/types';
import type { Database } from './database';
import type { SqlExecutor } from './sqlExecutor';

type DatedEntry = AttendedEntry & { date: LocalDate };

const ENTRY_PAGE_SIZE = 10;

/** Returns one page of the entries that include `personId`, newest first. */
async function readAttendedEntries(
  sql: SqlExecutor,
  personId: string,
  offset: number,
): Promise<DatedEntry[]> {
  const rows = await sql.getRows<Omit<DatedEntry, 'otherAttendeeNames'> & { namesJson: string }>(
    `WITH page AS (
       SELECT entryId, note FROM entryPeople JOIN entries ON id = entryId
       WHERE personId = ?1 ORDER BY date DESC LIMIT ?2 OFFSET ?3
     )
     SELECT date, text, note, (
       SELECT json_group_array(name) FROM entryPeople JOIN people ON people.id = personId
       WHERE entryPeople.entryId = page.entryId AND personId <> ?1
     ) AS namesJson
     FROM page JOIN entries ON id = entryId ORDER BY date DESC`,
    [personId, ENTRY_PAGE_SIZE, offset],
  );
  return rows.map(({ namesJson, ...row }) => ({
    ...row,
    otherAttendeeNames: JSON.parse(namesJson),
  }));
}

function toEntryExcerpt(entry: DatedEntry, text: string | null): EntryExcerpt {
  return { date: entry.date, text, otherAttendeeCount: entry.otherAttendeeNames.length };
}

/** Reads the latest entry that says something about the person. Returns null if never met. */
export function getLatestEntryExcerpt(
  database: Database,
  personId: string,
): Promise<EntryExcerpt | null> {
  return database.enqueueRead(async (sql) => {
    const person = await sql.getRow<{ name: string }>('SELECT name FROM people WHERE id = ?', [
      personId,
    ]);
    if (person === null) return null;
    const similarNames = await sql.getJson<string[]>(
      'SELECT json_group_array(name) FROM people WHERE instr(searchName, ?) AND id <> ?',
      [getMentionKey(person.name), personId],
    );

    let latestEntry: DatedEntry | undefined;
    for (let offset = 0; ; offset += ENTRY_PAGE_SIZE) {
      const entries = await readAttendedEntries(sql, personId, offset);
      latestEntry ??= entries[0];
      for (const entry of entries) {
        const text = extractEntryExcerpt(entry, person.name, similarNames);
        if (text !== null) return toEntryExcerpt(entry, text);
      }
      if (entries.length < ENTRY_PAGE_SIZE) break;
    }
    return latestEntry ? toEntryExcerpt(latestEntry, null) : null;
  });
}
