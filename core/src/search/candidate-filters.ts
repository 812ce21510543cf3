import type { NAME_MATCHERS } from './match.ts';
import type { SearchText } from './search-text.ts';
import { getMaxTypoCount } from './typos.ts';

// A database can order literal matches itself. It cannot count typos, so it returns more.
const CANDIDATE_LIMITS = { literal: 150, approximate: 1_000 };
const ZONE_COUNTS = { oneTypo: 3, twoTypos: 4 };
/** A query with this many words may have one that the name lacks. */
const EXTRA_WORD_QUERY_SIZE = { min: 3, max: 8 };

/** Describes the names that a database fetches. It may return names that do not match. */
export interface CandidateFilter {
  /** A `literal` filter also selects the names whose initials are `key`. */
  kind: keyof typeof NAME_MATCHERS;
  key: string;
  /** Selects a name whose key contains every fragment of at least one alternative. */
  alternatives: string[][];
  /** Past it, a database keeps whole names, then prefixes and initials, then the most followed. */
  limit: number;
}

/**
 * Divides `key` into `zoneCount` zones and returns the fragments outside those at `zoneIndexes`.
 * Neighbouring zones share a character, so that a transposition lies within one zone.
 */
function omitZones(key: string, zoneCount: number, zoneIndexes: readonly number[]): string[] {
  const characters = [...key];
  const getZoneStart = (index: number) => Math.round((index * (characters.length - 1)) / zoneCount);
  for (const index of zoneIndexes) {
    characters.fill(' ', getZoneStart(index), getZoneStart(index + 1) + 1);
  }
  return characters.join('').split(' ').filter(Boolean);
}

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** The filters to try in turn, strictest first. */
export function* generateCandidateFilters({ key, words }: SearchText): Generator<CandidateFilter> {
  const literalAlternatives = words.length > 1 ? [[key], words] : [[key]];
  yield {
    kind: 'literal',
    key,
    alternatives: literalAlternatives,
    limit: CANDIDATE_LIMITS.literal,
  };

  const limit = CANDIDATE_LIMITS.approximate;
  const maxTypoCount = getMaxTypoCount(key);
  if (maxTypoCount >= 1) {
    const zoneCount = ZONE_COUNTS.oneTypo;
    const alternatives = listIndexes(zoneCount).map((zone) => omitZones(key, zoneCount, [zone]));
    yield { kind: 'oneTypo', key, alternatives, limit };
  }
  if (maxTypoCount >= 2) {
    const zoneCount = ZONE_COUNTS.twoTypos;
    const alternatives = listIndexes(zoneCount).flatMap((zone) =>
      listIndexes(zone).map((earlierZone) => omitZones(key, zoneCount, [earlierZone, zone])),
    );
    yield { kind: 'twoTypos', key, alternatives, limit };
  }
  if (words.length >= EXTRA_WORD_QUERY_SIZE.min && words.length <= EXTRA_WORD_QUERY_SIZE.max) {
    const alternatives = listIndexes(words.length).map((omittedIndex) =>
      words.filter((_, index) => index !== omittedIndex),
    );
    yield { kind: 'extraWord', key, alternatives, limit };
  }
}
