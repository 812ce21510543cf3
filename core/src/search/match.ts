import { hasCjkCharacter } from './fold.ts';
import { getOffsetAfterArticle, listInitials, type SearchText } from './search-text.ts';
import { findTypoMatchEnd } from './typos.ts';

const MIN_SUBSTRING_LENGTH = 3;

/** A lower tier is a better match. Within a tier, followers and rating decide. */
export const MATCH_TIERS = {
  verbatim: 0,
  wholeName: 1,
  prefix: 2,
  initials: 2,
  phrase: 3,
  wholeWords: 4,
  wholeNameWithTypo: 5,
  wordPrefixes: 6,
  substring: 7,
  phraseWithTypo: 8,
  twoTypos: 9,
  extraWord: 10,
} as const;

/** `[start, end)` in UTF-16 code units. */
export type TextRange = [start: number, end: number];

export interface NameMatch {
  tier: number;
  /** Ranges of the name's key. */
  keyRanges: TextRange[];
}

type NameMatcher = (query: SearchText, name: SearchText) => NameMatch | null;

function createMatch(tier: number, offset: number, length: number): NameMatch {
  return { tier, keyRanges: [[offset, offset + length]] };
}

const matchPrefix: NameMatcher = (query, name) => {
  const { length } = query.key;
  if (name.key === query.key) {
    const isVerbatim = name.text.toLowerCase() === query.text.trim().toLowerCase();
    return createMatch(isVerbatim ? MATCH_TIERS.verbatim : MATCH_TIERS.wholeName, 0, length);
  }
  const offset = [0, getOffsetAfterArticle(name)].find((start) =>
    name.key.startsWith(query.key, start),
  );
  return offset === undefined ? null : createMatch(MATCH_TIERS.prefix, offset, length);
};

const matchInitials: NameMatcher = (query, name) => {
  // Most names fail these cheap checks; a library search runs this on every name.
  const firstLetter = query.key[0];
  const hasFirstLetter =
    name.key[0] === firstLetter || name.key[getOffsetAfterArticle(name)] === firstLetter;
  if (!hasFirstLetter || query.key.length > name.words.length) return null;
  const initials = listInitials(name).find(({ letters }) => letters === query.key);
  if (!initials) return null;
  const keyRanges = initials.offsets.map((offset): TextRange => [offset, offset + 1]);
  return { tier: MATCH_TIERS.initials, keyRanges };
};

/** The offsets in `name.key` at which `fragment` may begin: CJK words need no space before them. */
function listStartOffsets(fragment: string, name: SearchText): number[] {
  if (!hasCjkCharacter(fragment)) return name.wordOffsets;
  return Array.from({ length: name.key.length }, (_, offset) => offset);
}

const matchPhrase: NameMatcher = ({ key }, name) => {
  const offset = listStartOffsets(key, name).find((start) => name.key.startsWith(key, start));
  return offset === undefined ? null : createMatch(MATCH_TIERS.phrase, offset, key.length);
};

/** Pairs each of `words` with its own word of `name`; a word without a pair is left out. */
function locateWords(words: readonly string[], name: SearchText) {
  const keyRanges: TextRange[] = [];
  let wholeWordCount = 0;
  // Longest first, so that "a" does not take the word that "academy" needs.
  for (const word of [...words].sort((first, second) => second.length - first.length)) {
    const offsets = listStartOffsets(word, name).filter(
      (offset) =>
        name.key.startsWith(word, offset) && !keyRanges.some(([start]) => start === offset),
    );
    const wholeWordOffset = offsets.find(
      (offset) => name.words[name.wordOffsets.indexOf(offset)] === word,
    );
    const offset = wholeWordOffset ?? offsets[0];
    if (offset !== undefined) keyRanges.push([offset, offset + word.length]);
    if (wholeWordOffset !== undefined) wholeWordCount++;
  }
  return { keyRanges, wholeWordCount };
}

const matchWords: NameMatcher = ({ words }, name) => {
  const { keyRanges, wholeWordCount } = locateWords(words, name);
  if (keyRanges.length < words.length) return null;
  const tier = wholeWordCount === words.length ? MATCH_TIERS.wholeWords : MATCH_TIERS.wordPrefixes;
  return { tier, keyRanges };
};

const matchSubstring: NameMatcher = ({ key }, name) => {
  const offset = key.length >= MIN_SUBSTRING_LENGTH ? name.key.indexOf(key) : -1;
  return offset === -1 ? null : createMatch(MATCH_TIERS.substring, offset, key.length);
};

/** Matches a query whose characters all occur in the name. */
const matchLiterally: NameMatcher = (query, name) => {
  if (!query.words.every((word) => name.key.includes(word))) return matchInitials(query, name);
  return (
    matchPrefix(query, name) ??
    matchInitials(query, name) ??
    matchPhrase(query, name) ??
    matchWords(query, name) ??
    matchSubstring(query, name)
  );
};

function getTypoTier(name: SearchText, [start, end]: TextRange, typoCount: number): number {
  if (typoCount > 1) return MATCH_TIERS.twoTypos;
  const isWholeName = start <= getOffsetAfterArticle(name) && end === name.key.length;
  return isWholeName ? MATCH_TIERS.wholeNameWithTypo : MATCH_TIERS.phraseWithTypo;
}

function matchWithTypos(
  { key }: SearchText,
  name: SearchText,
  typoCount: number,
): NameMatch | null {
  if (name.key.length < key.length - typoCount) return null;
  for (const start of listStartOffsets(key, name)) {
    const end = findTypoMatchEnd(key, name.key, start, typoCount);
    if (end === -1) continue;
    return { tier: getTypoTier(name, [start, end], typoCount), keyRanges: [[start, end]] };
  }
  return null;
}

const matchWithExtraWord: NameMatcher = ({ words, key }, name) => {
  const sharedWords = words.filter((word) => name.words.includes(word));
  // Short words alone, such as "of the", say nothing about the name.
  if (sharedWords.length < words.length - 1 || sharedWords.join('').length * 2 <= key.length) {
    return null;
  }
  return { tier: MATCH_TIERS.extraWord, keyRanges: locateWords(sharedWords, name).keyRanges };
};

/** The matcher of each kind of `CandidateFilter`. */
export const NAME_MATCHERS = {
  literal: matchLiterally,
  oneTypo: (query, name) => matchWithTypos(query, name, 1),
  twoTypos: (query, name) => matchWithTypos(query, name, 2),
  extraWord: matchWithExtraWord,
} satisfies Record<string, NameMatcher>;
