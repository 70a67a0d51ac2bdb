const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const HONORIFIC = /^(dr|mr|mrs|ms|mx|miss|prof|rev|sir|aunt|uncle|coach)\.?$/i;
const POSSESSIVE = /['’]s$/;
const PHONE_NUMBER = /^[\d\s()+.-]{7,}$/;

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

/** Skips symbols and honorifics. "Mrs. Smith" and "Sam’s mom" have no first name and stay whole. */
export function getFirstName(name: string): string {
  const words = splitWords(name.replaceAll(', ', ' ')).filter((word) => LETTER_OR_DIGIT.test(word));
  if (words.length === 0 || POSSESSIVE.test(words[0])) return name.trim();
  if (!HONORIFIC.test(words[0])) return words[0];
  return words.length > 2 ? words[1] : name.trim();
}

/** Returns the first letters of the first and last word, else a symbol: "#" for a phone number. */
export function getInitials(name: string): string {
  if (PHONE_NUMBER.test(name)) return '#';
  const letters = splitWords(name).flatMap((word) => word.match(LETTER_OR_DIGIT) ?? []);
  if (letters.length === 0) return Array.from(name.trim())[0] ?? '';
  const lastLetter = letters.length > 1 ? letters[letters.length - 1] : '';
  return (letters[0] + lastLetter).toUpperCase();
}

/** Returns the key under which two names are equal: case and outer whitespace are ignored. */
export function getNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}
