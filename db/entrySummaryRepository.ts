import type { EntrySummary } from '../domain/journal/journalRows';
import type { Database } from './database';

/** `terms` come from `splitSearchQuery`; without any, every entry matches. */
export type EntrySummaryQuery = { terms: string[]; limit: number };

/** The least number of characters that a preview holds on each side of a match. */
const PREVIEW_MARGIN = 160;

// Selects a slice around a match in the entry's text or a note, else the opening of the first of
// them that has text. A match is located in `searchText`, whose indexes drift from those of `text`
// where normalization changes the length, so the margin grows by that difference.
const PREVIEW_QUERY = `
  SELECT json_object(
    'personId', personId,
    'text', substr(text, max(1, matchIndex - margin), 2 * margin)
  )
  FROM (
    SELECT sourceIndex, personId, text,
      ifnull(instr(searchText, term.value), 0) AS matchIndex,
      ${PREVIEW_MARGIN} + abs(length(text) - length(searchText)) AS margin
    FROM (
      SELECT 0 AS sourceIndex, NULL AS personId, entries.text AS text, entries.searchText AS searchText
      UNION ALL
      SELECT rowid, personId, note, searchText FROM entryPeople WHERE entryId = entries.id
    )
    LEFT JOIN json_each(?1) AS term
    WHERE text <> ''
  )
  ORDER BY matchIndex = 0, sourceIndex
  LIMIT 1`;

function buildTermCondition(termIndex: number): string {
  const term = `?1 ->> ${termIndex}`;
  // On BLOBs, `instr` compares bytes without counting characters, which makes the scan faster.
  return `(instr(CAST(searchText AS BLOB), CAST(${term} AS BLOB)) OR id IN (
    SELECT entryId FROM entryPeople WHERE instr(searchText, ${term})
    UNION ALL
    SELECT entryId FROM entryPeople
    WHERE personId IN (SELECT id FROM people WHERE instr(searchName, ${term}))
  ))`;
}

/** Lists the newest entries that have every term in their text, attendees' names or notes. */
export function listEntrySummaries(
  database: Database,
  { terms, limit }: EntrySummaryQuery,
): Promise<EntrySummary[]> {
  const conditions = ['TRUE', ...terms.map((_, index) => buildTermCondition(index))];
  return database.enqueueRead((sql) =>
    sql.getJson(
      `SELECT json_group_array(json_object(
         'date', date,
         'personIds', json((
           SELECT json_group_array(personId ORDER BY rowid) FROM entryPeople
           WHERE entryId = entries.id
         )),
         'preview', json((${PREVIEW_QUERY}))
       ) ORDER BY date DESC)
       FROM entries
       WHERE date IN (
         SELECT date FROM entries WHERE ${conditions.join(' AND ')} ORDER BY date DESC LIMIT ?2
       )`,
      [JSON.stringify(terms), limit],
    ),
  );
}
