import { createNameKey } from '../search/fold.ts';
import { findTypoMatchEnd, getMaxTypoCount } from '../search/typos.ts';
import type { CatalogueLookup, RowMatch } from './match-rows.ts';
import type { ReportProgress } from '../progress.ts';

/** Each search scans every name in the catalogue. */
const MAX_SEARCH_COUNT = 50;
const MAX_SUGGESTION_COUNT = 3;
const MAX_QUERY_LENGTH = 100;
/** The share of a name that a shortened title must cover: "Beginning After the End". */
const MIN_COVERED_SHARE = 0.7;

function isCloseSpelling(titleKey: string, name: string): boolean {
  const nameKey = createNameKey(name);
  if (nameKey.includes(titleKey)) return titleKey.length >= nameKey.length * MIN_COVERED_SHARE;
  return findTypoMatchEnd(titleKey, nameKey, 0, getMaxTypoCount(titleKey)) === nameKey.length;
}

/** Sends to review the first typed titles that match nothing but are close to a catalogue name. */
export async function suggestCloseSpellings(
  matches: readonly RowMatch[],
  lookup: CatalogueLookup,
  reportProgress: ReportProgress,
): Promise<RowMatch[]> {
  const unmatched = matches
    .filter(({ row, suggestions }) => suggestions.length === 0 && row.sourceIds.length === 0)
    .filter(({ row }) => row.title.length <= MAX_QUERY_LENGTH)
    .slice(0, MAX_SEARCH_COUNT);
  const replacements = new Map<RowMatch, RowMatch>();
  for (const [index, match] of unmatched.entries()) {
    await reportProgress(index / unmatched.length);
    const { row } = match;
    const suggestions = (await lookup.searchSeries(row.title))
      .filter(({ matched }) => isCloseSpelling(row.titleKey, matched))
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({ series }) => ({ series, row }));
    replacements.set(match, { ...match, suggestions });
  }
  return matches.map((match) => replacements.get(match) ?? match);
}
