import { formatCount } from './formatting';

const MAX_LISTED_NAME_COUNT = 4;

/** Returns "A", "A and B", "A, B and C", or "A, B, C and 5 others". */
export function formatNameList(names: readonly string[]): string {
  if (names.length === 1) return names[0];
  const leadingNames = names.slice(0, Math.min(names.length, MAX_LISTED_NAME_COUNT) - 1);
  const remainingNames = names.slice(leadingNames.length);
  const ending =
    remainingNames.length === 1 ? remainingNames[0] : formatCount(remainingNames.length, 'other');
  return `${leadingNames.join(', ')} and ${ending}`;
}
