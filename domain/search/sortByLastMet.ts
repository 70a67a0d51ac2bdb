import { compareNames } from '../collation';
import type { PersonSummary } from '../types';

/** Puts the most recently met first and the never met last. Ties are sorted by name. */
export function sortByLastMet(people: readonly PersonSummary[]): PersonSummary[] {
  return [...people].sort((first, second) => {
    if (first.lastMetDate === second.lastMetDate) return compareNames(first.name, second.name);
    return (first.lastMetDate ?? '') > (second.lastMetDate ?? '') ? -1 : 1;
  });
}
