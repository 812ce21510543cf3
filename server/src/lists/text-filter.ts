import type { ShareRefusal } from '@tracker/core/api/lists';
import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
  type MatchPayload,
} from 'obscenity';
import type { ListContent } from './list-content.ts';

/** Mild, or ordinary in titles, in genre names ("ABO"), in French ("en retard") or in Spanish. */
const ALLOWED_TERMS = new Set(
  'abo arse ass bastard bollocks negro piss prick retard scat sex turd'.split(' '),
);
/** Patterns see the text with most doubled letters collapsed: "conard" matches "connard". */
const ADDITIONAL_PATTERNS = [
  ...['asshole', 'butplug', 'faggot', 'fuckin', 'retarded'],
  ...['bamboula', 'bougnoul', 'conard', 'conasse', 'encul', 'gouine', 'negre', 'negresse'],
  ...['nique ta mere', 'pede', 'pute', 'salope', 'tarlouze', 'youpin'],
];
/** Words that are a complete match of a term: "kung fu", "fromage râpé", a chapter number. */
const HARMLESS_WORD = /^(f[uūúǔù]+|râp.*|bestiale?s?|b[ií]ch|shite|tit|\P{L}+)$/iu;

// Obscenity matches inside words, which flags romanized Korean and Japanese ("Sanyanggae",
// "Fukushuu"). A match counts only when the rest of its word is one of these affixes.
const WORD_PREFIX = /^(mother|bull|dumb)?$/i;
const WORD_SUFFIX =
  /^(e|e?d|e?r|ée?|i?n?g|t?y|ies|ity|i?o|ate|a?tion|ography|head|face|sucker)?s?$/i;
const MAX_AFFIX_LENGTH = 12;

function createMatcher(): RegExpMatcher {
  const dataset = new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => ALLOWED_TERMS.has(metadata?.originalWord ?? ''));
  for (const source of ADDITIONAL_PATTERNS) {
    dataset.addPhrase((phrase) => phrase.addPattern(parseRawPattern(source)));
  }
  dataset.addPhrase((phrase) => phrase.addWhitelistedTerm('moby dick'));
  return new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });
}

const matcher = createMatcher();

function isProhibitedWord(text: string, { startIndex, endIndex }: MatchPayload): boolean {
  const before = text.slice(Math.max(0, startIndex - MAX_AFFIX_LENGTH), startIndex);
  const after = text.slice(endIndex + 1, endIndex + 1 + MAX_AFFIX_LENGTH);
  const prefix = /[\p{L}\p{M}]*$/u.exec(before)?.[0] ?? '';
  const suffix = /^\p{L}*/u.exec(after)?.[0] ?? '';
  const word = prefix + text.slice(startIndex, endIndex + 1) + suffix;
  return WORD_PREFIX.test(prefix) && WORD_SUFFIX.test(suffix) && !HARMLESS_WORD.test(word);
}

/** Slurs, explicit sexual terms and strong profanity, in English and French. */
export function hasProhibitedWord(text: string): boolean {
  return matcher.getAllMatches(text).some((match) => isProhibitedWord(text, match));
}

/** Checks the texts that the reader wrote; catalogue titles are not filtered. */
export function findTextRefusal(content: ListContent): ShareRefusal | null {
  if (hasProhibitedWord(content.name)) return 'name_refused';
  if (hasProhibitedWord(content.description)) return 'description_refused';
  if (hasProhibitedWord(content.displayName ?? '')) return 'display_name_refused';
  const hasRefusedTitle = content.series.some(
    ({ title, catalogueRow }) => !catalogueRow && hasProhibitedWord(title),
  );
  return hasRefusedTitle ? 'custom_series_refused' : null;
}
