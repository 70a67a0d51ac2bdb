const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const HONORIFIC = /^(dr|mr|mrs|ms|mx|miss|prof|rev|sir|aunt|uncle|coach)\.?$/i;
const POSSESSIVE = /['’]s$/;

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

/** Skips symbols and honorifics. "Mrs. Smith" and "Sam’s mom" have no first name and stay whole. */
export function getFirstName(name: string): string {
  const words = splitWords(name).filter((word) => LETTER_OR_DIGIT.test(word));
  if (words.length === 0 || POSSESSIVE.test(words[0])) return name.trim();
  if (!HONORIFIC.test(words[0])) return words[0];
  return words.length > 2 ? words[1] : name.trim();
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
