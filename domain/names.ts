const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0];
}

/** Returns the first letters of the first and last word, or the first symbol if there are none. */
export function getInitials(name: string): string {
  const letters = splitWords(name).flatMap((word) => word.match(LETTER_OR_DIGIT) ?? []);
  if (letters.length === 0) return Array.from(name.trim())[0] ?? '';
  const lastLetter = letters.length > 1 ? letters[letters.length - 1] : '';
  return (letters[0] + lastLetter).toUpperCase();
}

/** Returns the key under which two names are equal: case and outer whitespace are ignored. */
export function getNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}
