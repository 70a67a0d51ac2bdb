import { normalizeSearchText } from '../search/normalizeSearchText';

export type WordToken = {
  text: string;
  /** `text` without case and accents. */
  key: string;
  index: number;
  /** The whitespace and punctuation between the previous token and this one. */
  separator: string;
};

// Thai, Lao, Myanmar, Khmer, hiragana and Han have no spaces; Hangul attaches particles to names.
const UNSPACED_LETTER =
  '[\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005\\u3041-\\u3096\\u3400-\\u9fff\\uac00-\\ud7af\\uf900-\\ufaff\\u{20000}-\\u{323af}]';
const KATAKANA_LETTER = '[\\u30a1-\\u30fa\\u30fc]';
const SPACED_LETTERS = `(?:(?!${UNSPACED_LETTER}|${KATAKANA_LETTER})[\\p{L}\\p{M}\\p{N}])+`;
/** Keeps "O’Neil", "Anne-Marie" and "don’t" whole, and splits the possessive from "Sam’s". */
const SPACED_WORD = `(?!\\p{M})(?:[OD]['’])?${SPACED_LETTERS}(?:-${SPACED_LETTERS})*(?:['’]t\\b)?`;
const TOKEN = new RegExp(`${UNSPACED_LETTER}|${KATAKANA_LETTER}+|${SPACED_WORD}`, 'gu');

/** Splits `text` into words. In a script without spaces, each character is one token. */
export function tokenizeWords(text: string): WordToken[] {
  let previousEnd = 0;
  return Array.from(text.matchAll(TOKEN), ({ 0: word, index }) => {
    const separator = text.slice(previousEnd, index);
    previousEnd = index + word.length;
    return { text: word, key: normalizeSearchText(word), index, separator };
  });
}

export function isCapitalized({ text }: WordToken): boolean {
  return /^\p{Lu}/u.test(text);
}

/** A token in a script without case is neither lowercase nor capitalized. */
export function isLowercase({ text }: WordToken): boolean {
  return /^\p{Ll}/u.test(text);
}

export function isAfterPunctuation({ separator }: WordToken): boolean {
  return separator.trim() !== '';
}

export function isSentenceStart({ index, separator }: WordToken): boolean {
  const isFirstToken = index === separator.length;
  return isFirstToken || /[.!?:"“。！？]/.test(separator);
}
