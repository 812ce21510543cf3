import { countCharacters, sanitizeText } from '../text.ts';
import { foldName, hasCjkCharacter } from './fold.ts';

const MIN_QUERY_LENGTH = 2;
/** In UTF-16 code units. Folding can turn one character into 18, so the input's cap is no bound. */
const MAX_FOLDED_LENGTH = 300;
const MIN_INITIAL_COUNT = 2;
const LEADING_ARTICLES = new Set(['the', 'a', 'an', 'le', 'la', 'les']);

/** A name or a query in the forms that matching compares. */
export interface SearchText {
  /** As written. */
  text: string;
  words: string[];
  /** `words` joined without spaces. */
  key: string;
  /** The offset in `key` of each word. */
  wordOffsets: number[];
}

function splitFoldedWords(text: string): string[] {
  const foldedText = sanitizeText(foldName(text).slice(0, MAX_FOLDED_LENGTH));
  return foldedText === '' ? [] : foldedText.split(' ');
}

function listWordOffsets(words: readonly string[]): number[] {
  let nextOffset = 0;
  return words.map((word) => {
    const offset = nextOffset;
    nextOffset += word.length;
    return offset;
  });
}

export function parseSearchText(text: string): SearchText {
  const words = splitFoldedWords(text);
  return { text, words, key: words.join(''), wordOffsets: listWordOffsets(words) };
}

/** A catalogue search needs two characters, or one if it is Korean, Chinese or Japanese. */
export function isQueryLongEnough(text: string): boolean {
  return hasCjkCharacter(text) || countCharacters(text.trim()) >= MIN_QUERY_LENGTH;
}

/** The offset in `key` that follows a leading article; 0 if there is none. */
export function getOffsetAfterArticle({ words, wordOffsets }: SearchText): number {
  return LEADING_ARTICLES.has(words[0] ?? '') ? (wordOffsets[1] ?? 0) : 0;
}

/**
 * The ways to abbreviate `name`: by every word, without the leading article, and with a
 * hyphenated word counted once. `offsets` locates each letter in `name.key`.
 */
export function listInitials(name: SearchText): { letters: string; offsets: number[] }[] {
  if (hasCjkCharacter(name.key)) return [];
  const variants = [name.wordOffsets];
  if (getOffsetAfterArticle(name) > 0) variants.push(name.wordOffsets.slice(1));
  if (name.text.includes('-')) {
    variants.push(listWordOffsets(splitFoldedWords(name.text.replaceAll('-', ''))));
  }
  return variants
    .filter((offsets) => offsets.length >= MIN_INITIAL_COUNT)
    .map((offsets) => ({ letters: offsets.map((offset) => name.key[offset]).join(''), offsets }));
}
