import { sanitizeText } from '../text';
import { normalizeSearchText } from './normalizeSearchText';

/** Bounds the size of the SQL statement when a long text is pasted as the query. */
const MAX_TERM_COUNT = 32;

/** Returns the distinct, normalized words of `query`. A result must contain all of them. */
export function splitSearchQuery(query: string): string[] {
  const words = normalizeSearchText(sanitizeText(query)).match(/\S+/g) ?? [];
  return Array.from(new Set(words)).slice(0, MAX_TERM_COUNT);
}
