import type { CandidateFilter } from '@tracker/core/search/candidate-filters';
import { hasCjkCharacter } from '@tracker/core/search/fold';
import { listInitials, type SearchText } from '@tracker/core/search/search-text';

// The terms are computed here, not by pg_trgm, which depends on the database's locale and
// cannot serve a fragment of one or two characters. No folded text contains these markers.
const TERM_MARKERS = { wordPrefix: '^', initials: '=', deletion: '~' };

const TRIGRAM_LENGTH = 3;
const WORD_PREFIX_LENGTHS = [2, 3];
const DELETION_PREFIX_LENGTH = 5;
/** Below this length, the fragments around a typo are too common to select by. */
const MIN_FRAGMENTED_KEY_LENGTH = 9;
/** More terms than this cost more to intersect than they filter out. */
const MAX_TERMS_PER_ALTERNATIVE = 8;

/** Each CJK character of `text`, and each trigram of its other characters. */
function listGrams(text: string): string[] {
  const characters = [...text];
  return characters.flatMap((character, index) => {
    if (hasCjkCharacter(character)) return [character];
    if (index + TRIGRAM_LENGTH > characters.length) return [];
    const trigram = characters.slice(index, index + TRIGRAM_LENGTH).join('');
    return hasCjkCharacter(trigram) ? [] : [trigram];
  });
}

/** Two texts whose beginnings differ by one typo share one of these terms (symmetric deletion). */
function listDeletionTerms(text: string): string[] {
  const prefix = [...text].slice(0, DELETION_PREFIX_LENGTH);
  if (prefix.length < DELETION_PREFIX_LENGTH || hasCjkCharacter(prefix.join(''))) return [];
  return prefix.map((_, index) => TERM_MARKERS.deletion + prefix.toSpliced(index, 1).join(''));
}

function listWordPrefixTerms(text: string): string[] {
  return WORD_PREFIX_LENGTHS.map((length) => text.slice(0, length))
    .filter((prefix) => !hasCjkCharacter(prefix))
    .map((prefix) => TERM_MARKERS.wordPrefix + prefix);
}

/** The terms under which the inverted index stores `name`. */
export function listIndexTerms(name: SearchText): string[] {
  const wordTerms = name.words.flatMap((word, index) => {
    const keySuffix = name.key.slice(name.wordOffsets[index]);
    const canStartTypoMatch = index === 0 || word.length >= DELETION_PREFIX_LENGTH - 1;
    return [
      ...listWordPrefixTerms(keySuffix),
      ...(canStartTypoMatch ? listDeletionTerms(keySuffix) : []),
    ];
  });
  const initialsTerms = listInitials(name).map(({ letters }) => TERM_MARKERS.initials + letters);
  return [...listGrams(name.key), ...wordTerms, ...initialsTerms];
}

/** A short word is looked up where a word begins; any other fragment, anywhere in the key. */
function listFragmentTerms(fragment: string, isWord: boolean): string[] {
  const isShortWord =
    isWord && WORD_PREFIX_LENGTHS.includes(fragment.length) && !hasCjkCharacter(fragment);
  return isShortWord ? [TERM_MARKERS.wordPrefix + fragment] : listGrams(fragment);
}

/** At most MAX_TERMS_PER_ALTERNATIVE of `terms`, evenly spaced, with the first and the last. */
function sampleTerms(terms: readonly string[]): string[] {
  const step = Math.ceil(terms.length / MAX_TERMS_PER_ALTERNATIVE);
  return terms.filter((_, index) => index % step === 0 || index === terms.length - 1);
}

/** Folded text has no quote or backslash, so a term needs no escaping. */
function formatTsquery(terms: readonly string[], operator: '&' | '|'): string {
  return terms.map((term) => `'${term}'`).join(operator);
}

export function formatInitialsQuery(key: string): string {
  return formatTsquery([TERM_MARKERS.initials + key], '&');
}

/** The tsquery values of `filter`; a candidate satisfies at least one. */
export function listTermQueries({ kind, key, alternatives }: CandidateFilter): string[] {
  if (kind === 'oneTypo' && key.length < MIN_FRAGMENTED_KEY_LENGTH) {
    const deletionTerms = listDeletionTerms(key);
    if (deletionTerms.length > 0) return [formatTsquery(deletionTerms, '|')];
  }
  const areWords = kind === 'literal' || kind === 'extraWord';
  const queries = alternatives
    .map((fragments) => fragments.flatMap((fragment) => listFragmentTerms(fragment, areWords)))
    .filter((terms) => terms.length > 0)
    .map((terms) => formatTsquery(sampleTerms(terms), '&'));
  return kind === 'literal' ? [...queries, formatInitialsQuery(key)] : queries;
}
