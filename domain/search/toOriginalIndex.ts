import { normalizeSearchText } from './normalizeSearchText';

/**
 * Maps an index in `normalizeSearchText(text)` to the index in `text`; the two differ because
 * normalization drops marks and expands ligatures. Each step of the binary search normalizes a
 * prefix, so `text` should be short.
 */
export function toOriginalIndex(text: string, normalizedIndex: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (normalizeSearchText(text.slice(0, middle)).length <= normalizedIndex) low = middle;
    else high = middle - 1;
  }
  return low;
}
