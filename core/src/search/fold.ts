const PRINTABLE_ASCII = /^[ -~]*$/;
const APOSTROPHES = /['’‘`´ʼ′＇]/g;
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and variation selectors.
const IGNORED_MARKS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;
// Hangul jamo, kana, ideographs, Hangul syllables and the supplementary ideographic planes.
const CJK_CHARACTER = /[\u1100-\u11ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{3ffff}]/u;

/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Folds `name` to lower-case words without accents, apostrophes or punctuation. */
export function foldName(name: string): string {
  const text = name.replace(APOSTROPHES, '');
  // Most names are ASCII, and in Hermes each `normalize` is a call into the platform.
  if (PRINTABLE_ASCII.test(text)) {
    return text
      .toLowerCase()
      .replace(/[^a-z0-9]+/g, ' ')
      .trim();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Two spellings of one name have the same key. */
export function createNameKey(name: string): string {
  return foldName(name).replaceAll(' ', '');
}

/** Whether `text` has a Korean, Chinese or Japanese character, which can be a word by itself. */
export function hasCjkCharacter(text: string): boolean {
  return CJK_CHARACTER.test(text);
}
