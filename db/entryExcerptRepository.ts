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

export type TimelineQuery = { personId: string; limit: number };
export type Timeline = { entryCount: number; excerpts: EntryExcerpt[] };

const ENTRY_PAGE_SIZE = 10;

/** Returns one page of the entries that include `personId`, newest first. */
async function readAttendedEntries(
  sql: SqlExecutor,
  personId: string,
  offset: number,
  limit = ENTRY_PAGE_SIZE,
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
    [personId, limit, offset],
  );
  return rows.map(({ namesJson, ...row }) => ({
    ...row,
    otherAttendeeNames: JSON.parse(namesJson),
  }));
}

/** Reads the person's name and the other names that a mention could be mistaken for. */
async function readPersonNames(
  sql: SqlExecutor,
  personId: string,
): Promise<{ name: string; similarNames: string[] } | null> {
  const person = await sql.getRow<{ name: string }>('SELECT name FROM people WHERE id = ?', [
    personId,
  ]);
  if (person === null) return null;
  const similarNames = await sql.getJson<string[]>(
    'SELECT json_group_array(name) FROM people WHERE instr(searchName, ?) AND id <> ?',
    [getMentionKey(person.name), personId],
  );
  return { name: person.name, similarNames };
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
    const person = await readPersonNames(sql, personId);
    if (person === null) return null;

    let latestEntry: DatedEntry | undefined;
    for (let offset = 0; ; offset += ENTRY_PAGE_SIZE) {
      const entries = await readAttendedEntries(sql, personId, offset);
      latestEntry ??= entries[0];
      for (const entry of entries) {
        const text = extractEntryExcerpt(entry, person.name, person.similarNames);
        if (text !== null) return toEntryExcerpt(entry, text);
      }
      if (entries.length < ENTRY_PAGE_SIZE) break;
    }
    return latestEntry ? toEntryExcerpt(latestEntry, null) : null;
  });
}

/** Reads what the person's latest `limit` entries say about them, and counts all their entries. */
export function getTimeline(
  database: Database,
  { personId, limit }: TimelineQuery,
): Promise<Timeline> {
  return database.enqueueRead(async (sql) => {
    const person = await readPersonNames(sql, personId);
    if (person === null) return { entryCount: 0, excerpts: [] };
    const [{ entryCount }] = await sql.getRows<{ entryCount: number }>(
      'SELECT count(*) AS entryCount FROM entryPeople WHERE personId = ?',
      [personId],
    );
    const entries = await readAttendedEntries(sql, personId, 0, limit);
    const excerpts = entries.map((entry) =>
      toEntryExcerpt(entry, extractEntryExcerpt(entry, person.name, person.similarNames)),
    );
    return { entryCount, excerpts };
  });
}
