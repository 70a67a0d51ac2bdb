import {
  buildPersonSnippet,
  MATCH_RANKS,
  type PersonMatches,
  type PersonSnippet,
  type SearchSource,
} from '../domain/search/personSearch';
import type { Database } from './database';

export type SnippetRequest = { personId: string; terms: string[] };

/** Tags are displayed with a leading "#", so a term may include it. */
const TAG_SEARCH_TEXT = `'#' || tags.searchName`;

/** Repeats an expression for each of the parameters `?1` to `?n`, to which `terms` are bound. */
function joinPerTerm(
  terms: readonly string[],
  operator: 'AND' | 'OR' | '+',
  buildExpression: (parameter: string) => string,
): string {
  return terms.map((_, index) => `(${buildExpression(`?${index + 1}`)})`).join(` ${operator} `);
}

/** The subqueries are uncorrelated, so SQLite evaluates each of them at most once. */
function buildMatchCondition(term: string): string {
  return `
    instr(searchName, ${term})
    OR instr(searchText, ${term})
    OR id IN (
      SELECT personId FROM personGroups
      WHERE groupId IN (SELECT id FROM groups WHERE instr(groups.searchName, ${term}))
      UNION ALL
      SELECT personId FROM personTags
      WHERE tagId IN (SELECT id FROM tags WHERE instr(${TAG_SEARCH_TEXT}, ${term}))
      UNION ALL
      SELECT personId FROM fieldValues WHERE instr(fieldValues.searchText, ${term})
      UNION ALL
      SELECT personId FROM entryPeople WHERE instr(entryPeople.searchText, ${term})
    )`;
}

/**
 * Finds the people who have each of the normalized `terms` in their name, groups, tags, field
 * values, notes or entry notes. Unlike LIKE, `instr` has no wildcard characters.
 */
export async function searchPeople(database: Database, terms: string[]): Promise<PersonMatches> {
  if (terms.length === 0) return { terms, rankByPersonId: {} };

  const allStartWords = joinPerTerm(
    terms,
    'AND',
    (term) => `instr(' ' || searchName, ' ' || ${term})`,
  );
  const allInName = joinPerTerm(terms, 'AND', (term) => `instr(searchName, ${term})`);
  const anyInName = joinPerTerm(terms, 'OR', (term) => `instr(searchName, ${term})`);
  const rankByPersonId = await database.enqueueRead((sql) =>
    sql.getJson<PersonMatches['rankByPersonId']>(
      `SELECT json_group_object(id, CASE
         WHEN NOT (${anyInName}) THEN ${MATCH_RANKS.nameContainsNoTerm}
         WHEN NOT (${allInName}) THEN ${MATCH_RANKS.nameContainsSomeTerms}
         WHEN NOT (${allStartWords}) THEN ${MATCH_RANKS.nameContainsAllTerms}
         WHEN instr(searchName, ?1) > 1 THEN ${MATCH_RANKS.nameWordsStartWithTerms}
         ELSE ${MATCH_RANKS.nameStartsWithTerms}
       END)
       FROM people WHERE ${joinPerTerm(terms, 'AND', buildMatchCondition)}`,
      terms,
    ),
  );
  return { terms, rankByPersonId };
}

/** Returns a snippet of the person's text that has the most `terms`, or null if none has any. */
export async function getPersonSnippet(
  database: Database,
  { personId, terms }: SnippetRequest,
): Promise<PersonSnippet | null> {
  const idParameter = `?${terms.length + 1}`;
  const matchedTermCount = joinPerTerm(terms, '+', (term) => `instr(searchText, ${term}) > 0`);
  const row = await database.enqueueRead((sql) =>
    sql.getRow<SearchSource & { text: string }>(
      `WITH sources (priority, kind, title, searchText, text) AS (
         SELECT 1, 'group', NULL, searchName, name
         FROM personGroups JOIN groups ON id = groupId WHERE personId = ${idParameter}
         UNION ALL
         SELECT 2, 'tag', NULL, ${TAG_SEARCH_TEXT}, name
         FROM personTags JOIN tags ON id = tagId WHERE personId = ${idParameter}
         UNION ALL
         SELECT 3, 'field', name, searchText, value
         FROM fieldValues JOIN fieldDefs ON id = fieldId WHERE personId = ${idParameter}
         UNION ALL
         SELECT 4, 'notes', NULL, searchText, notes FROM people WHERE id = ${idParameter}
         UNION ALL
         SELECT 5, 'entryNote', date, entryPeople.searchText, note
         FROM entryPeople JOIN entries ON id = entryId WHERE personId = ${idParameter}
       )
       SELECT kind, title, text FROM sources WHERE ${matchedTermCount} > 0
       ORDER BY ${matchedTermCount} DESC, priority, title DESC LIMIT 1`,
      [...terms, personId],
    ),
  );
  return row && buildPersonSnippet(row, terms);
}
