import { normalizeSearchText } from './normalizeSearchText';
import { sliceExcerpt } from './sliceExcerpt';
import { toOriginalIndex } from './toOriginalIndex';

/** Consecutive pieces of original text; those that equal a search term are marked. */
export type Snippet = { text: string; isMatch: boolean }[];

const MAX_SNIPPET_LENGTH = 140;
const SCAN_CHUNK_LENGTH = 1000;
const SCAN_OVERLAP_LENGTH = 200;

/**
 * Returns `text` around the first occurrence of any of `terms`, on one line, or null if none occurs.
 * It starts at most `contextLength` characters before the match. `terms` must be normalized.
 */
export function extractSnippet(
  text: string,
  terms: readonly string[],
  contextLength: number,
): Snippet | null {
  const matchIndex = findFirstMatchIndex(text, terms);
  if (matchIndex === null) return null;
  const start = findContextStart(text, matchIndex, contextLength);
  return markTerms(sliceExcerpt(text, start, MAX_SNIPPET_LENGTH).replace(/\s+/g, ' '), terms);
}

function findFirstMatchIndex(text: string, terms: readonly string[]): number | null {
  for (let offset = 0; offset < text.length; offset += SCAN_CHUNK_LENGTH) {
    const chunk = text.slice(offset, offset + SCAN_CHUNK_LENGTH + SCAN_OVERLAP_LENGTH);
    const match = findFirstMatch(chunk, terms);
    if (match !== null) return offset + match.start;
  }
  return null;
}

/** Returns the non-empty range in `text` of the earliest term, and of the longest in a tie. */
function findFirstMatch(
  text: string,
  terms: readonly string[],
): { start: number; end: number } | null {
  const normalizedText = normalizeSearchText(text);
  const [match] = terms
    .map((term) => ({ index: normalizedText.indexOf(term), length: term.length }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index || second.length - first.length);
  if (match === undefined) return null;
  const start = toOriginalIndex(text, match.index);
  // A term can cover only part of a character's expansion, such as "s" in "ß".
  return { start, end: Math.max(start + 1, toOriginalIndex(text, match.index + match.length)) };
}

/** Prefers the start of a word. */
function findContextStart(text: string, matchIndex: number, contextLength: number): number {
  const earliestStart = matchIndex - contextLength;
  if (earliestStart <= 0) return 0;
  return earliestStart + Math.max(0, text.slice(earliestStart - 1, matchIndex).search(/\s/));
}

function markTerms(text: string, terms: readonly string[]): Snippet {
  const match = findFirstMatch(text, terms);
  if (match === null) return [{ text, isMatch: false }];
  return [
    { text: text.slice(0, match.start), isMatch: false },
    { text: text.slice(match.start, match.end), isMatch: true },
    ...markTerms(text.slice(match.end), terms),
  ].filter((piece) => piece.text !== '');
}
