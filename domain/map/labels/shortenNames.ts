import { getFirstName } from '../../names';
import type { Dot } from '../drawing';

/** A title, an initial or an article, such as "Dr.", "J" or "The", names nobody by itself. */
const INCOMPLETE_NAME = /^(.{1,2}|.*\.|the|mrs|miss|prof)$/i;

/** Returns the first name, or all of `name` if its first word names nobody. */
export function getShortName(name: string): string {
  const firstName = getFirstName(name);
  return INCOMPLETE_NAME.test(firstName) ? name : firstName;
}

/** Shortens the name of each undimmed dot to its first name, unless another one shares it. */
export function shortenNames(dots: readonly Dot[]): Dot[] {
  const shortNames = dots.map((dot) => (dot.emphasis === 'dimmed' ? null : getShortName(dot.name)));
  const counts = new Map<string | null, number>();
  shortNames.forEach((name) => counts.set(name, (counts.get(name) ?? 0) + 1));

  return dots.map((dot, index) => {
    const name = shortNames[index];
    return name !== null && counts.get(name) === 1 ? { ...dot, name } : dot;
  });
}
