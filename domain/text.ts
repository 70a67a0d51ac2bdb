/** Removes what SQLite cannot store: NUL truncates strings on iOS, lone surrogates break UTF-8. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}

/** Counts code points, as SQLite's length() does. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns `text` without outer whitespace, or null if nothing remains. */
export function trimToNull(text: string): string | null {
  return text.trim() || null;
}
