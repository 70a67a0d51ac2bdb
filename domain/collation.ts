const nameCollator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

/** Compares in the device's locale, ignoring case and accents. */
export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => compareNames(first.name, second.name));
}
