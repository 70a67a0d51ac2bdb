import { getFirstName } from '../../names';
import type { Dot } from '../drawing';

/** A title, an initial or an article, such as "Dr.", "J" or "The", names nobody by itself. */
const INCOMPLETE_NAME = /^(.{1,2}|.*\.|the|mrs|miss|prof)$/i;

/** Shortens the name of each undimmed dot to its first name, unless another one shares it. */
export function shortenNames(dots: readonly Dot[]): Dot[] {
  const firstNames = dots.map((dot) => (dot.emphasis === 'dimmed' ? null : getFirstName(dot.name)));
  const counts = new Map<string | null, number>();
  firstNames.forEach((firstName) => counts.set(firstName, (counts.get(firstName) ?? 0) + 1));

  return dots.map((dot, index) => {
    const name = firstNames[index];
    const isSufficient = name !== null && counts.get(name) === 1 && !INCOMPLETE_NAME.test(name);
    return isSufficient ? { ...dot, name } : dot;
  });
}
