import type { LocalDate, PersonSummary } from '../types';
import { extractSnippet, type Snippet } from './extractSnippet';
import { normalizeSearchText } from './normalizeSearchText';

/** A lower rank is listed earlier. */
export const MATCH_RANKS = {
  nameStartsWithTerms: 0,
  nameWordsStartWithTerms: 1,
  nameContainsAllTerms: 2,
  nameContainsSomeTerms: 3,
  nameContainsNoTerm: 4,
};

/** `rankByPersonId` holds the people who match all of `terms`. */
export type PersonMatches = { terms: string[]; rankByPersonId: Partial<Record<string, number>> };

/** A searchable text of a person, other than their name. */
export type SearchSource =
  | { kind: 'group' | 'tag' | 'notes'; title: null }
  | { kind: 'field'; title: string }
  | { kind: 'entryNote'; title: LocalDate };

export type PersonSnippet = { source: SearchSource; snippet: Snippet };

/** Keeps the match within the one line that a row has for its snippet. */
const ROW_CONTEXT_LENGTH = 10;

/** Returns the matching people by rank. Equal ranks keep the order of `people`. */
export function rankPeople(
  people: readonly PersonSummary[],
  { terms, rankByPersonId }: PersonMatches,
): readonly PersonSummary[] {
  if (terms.length === 0) return people;
  const peopleByRank = Object.values(MATCH_RANKS).map((): PersonSummary[] => []);
  people.forEach((person) => {
    const rank = rankByPersonId[person.id];
    if (rank !== undefined) peopleByRank[rank].push(person);
  });
  return peopleByRank.flat();
}

/** Returns the terms that `name` does not contain, which a snippet has to account for. */
export function findTermsOutsideName(name: string, terms: readonly string[]): string[] {
  return terms.filter((term) => !normalizeSearchText(name).includes(term));
}

export function buildPersonSnippet(
  { text, ...source }: SearchSource & { text: string },
  terms: readonly string[],
): PersonSnippet {
  const snippet = extractSnippet(text, terms, ROW_CONTEXT_LENGTH);
  return { source, snippet: snippet ?? [{ text, isMatch: false }] };
}
