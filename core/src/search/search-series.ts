import { generateCandidateFilters, type CandidateFilter } from './candidate-filters.ts';
import { convertKeyRanges } from './highlight.ts';
import { MATCH_TIERS, NAME_MATCHERS, type NameMatch, type TextRange } from './match.ts';
import { isQueryLongEnough, parseSearchText, type SearchText } from './search-text.ts';

const MAX_RESULT_COUNT = 20;

/** One name of a series. */
export interface Candidate {
  seriesId: number;
  name: string;
  /** 0 for the main title. */
  nameIndex: number;
  followers: number;
  avgRating: number | null;
}

/** What a database provides to a search. */
export interface SearchSource<Series> {
  findCandidates: (filter: CandidateFilter) => Promise<Candidate[]>;
  readSeries: (seriesIds: number[]) => Promise<ReadonlyMap<number, Series>>;
}

export interface SeriesMatch<Series> {
  series: Series;
  /** The name that matched, as written. */
  matched: string;
  ranges: TextRange[];
}

type MatchedCandidate = Candidate & NameMatch;

function compareCandidates(first: MatchedCandidate, second: MatchedCandidate): number {
  return (
    first.tier - second.tier ||
    second.followers - first.followers ||
    (second.avgRating ?? 0) - (first.avgRating ?? 0) ||
    first.nameIndex - second.nameIndex ||
    first.seriesId - second.seriesId
  );
}

/** The best name of each series, best series first. */
function rankCandidates(candidates: MatchedCandidate[]): MatchedCandidate[] {
  const bestBySeriesId = new Map<number, MatchedCandidate>();
  for (const candidate of candidates.sort(compareCandidates)) {
    if (!bestBySeriesId.has(candidate.seriesId)) bestBySeriesId.set(candidate.seriesId, candidate);
  }
  return [...bestBySeriesId.values()];
}

async function findMatches(
  { findCandidates }: SearchSource<unknown>,
  query: SearchText,
): Promise<MatchedCandidate[]> {
  const matches: MatchedCandidate[] = [];
  for (const filter of generateCandidateFilters(query)) {
    const isLiteral = filter.kind === 'literal';
    const matchName = NAME_MATCHERS[filter.kind];
    for (const candidate of await findCandidates(filter)) {
      const match = matchName(query, parseSearchText(candidate.name));
      if (match) matches.push({ ...candidate, ...match });
    }
    // A whole name with a typo outranks the weakest literal matches, so those do not end the search.
    if (matches.some(({ tier }) => !isLiteral || tier < MATCH_TIERS.wholeNameWithTypo)) break;
  }
  return matches;
}

/** The series of `source` that best match `queryText`. A query that is too short matches none. */
export async function searchSeries<Series>(
  source: SearchSource<Series>,
  queryText: string,
): Promise<SeriesMatch<Series>[]> {
  const query = parseSearchText(queryText);
  if (query.key === '' || !isQueryLongEnough(queryText)) return [];

  const matches = rankCandidates(await findMatches(source, query)).slice(0, MAX_RESULT_COUNT);
  if (matches.length === 0) return [];
  const seriesById = await source.readSeries(matches.map(({ seriesId }) => seriesId));
  return matches.flatMap(({ seriesId, name, keyRanges }) => {
    const series = seriesById.get(seriesId);
    return series ? [{ series, matched: name, ranges: convertKeyRanges(name, keyRanges) }] : [];
  });
}
