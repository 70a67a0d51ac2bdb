/** The code points of zero in Arabic-Indic, Persian, Devanagari, Bengali and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

/** Replaces the digits that a localized keypad types with 0 to 9, and keeps other characters. */
export function toAsciiDigits(text: string): string {
  return Array.from(text, toAsciiDigit).join('');
}

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}
