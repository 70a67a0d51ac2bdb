const NON_ASCII = /[^\0-\x7f]/;

// Latin, Greek and Cyrillic diacritics, Hebrew points and Arabic vowel marks. Kana voicing marks
// and Indic vowel signs distinguish words, so they are kept.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u0670]/g;

/** Characters that have no Unicode decomposition to the form that users type. */
const REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Folds case, accents and typographic punctuation. Applied to stored text and to queries. */
export function normalizeSearchText(text: string): string {
  // On Android, String.prototype.normalize crosses JNI.
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character])
    .normalize('NFC');
}
