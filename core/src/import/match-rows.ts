import { listSeriesNames, type Series } from '../catalogue/series.ts';
import { createNameKey } from '../search/fold.ts';
import { groupBy } from '../group-by.ts';
import { findCertainMatch, type Candidate } from './match-certainty.ts';
import { forEachBatch, type ReportProgress } from '../progress.ts';
import type { ImportRow, ListFormat } from './rows.ts';
import { findMangaUpdatesId, haveConflictingIds } from './source-ids.ts';

const MAX_SUGGESTIONS = 6;

export interface CatalogueLookup {
  readSeries: (ids: readonly string[]) => Promise<Series[]>;
  findIdsByNameKeys: (keys: readonly string[]) => Promise<string[]>;
  searchSeries: (text: string) => Promise<{ series: Series; matched: string }[]>;
}

/** A series to offer in the review, with the parse of the row that leads to it. */
export interface Suggestion {
  series: Series;
  row: ImportRow;
}

export interface RowMatch {
  row: ImportRow;
  /** Null unless the match is certain. */
  seriesId: string | null;
  /** Most followed first. */
  suggestions: Suggestion[];
}

/** The part of the catalogue that the rows of one file refer to. Each series is loaded once. */
function createCandidateIndex(lookup: CatalogueLookup) {
  const seriesById = new Map<string, Series>();
  const seriesByNameKey = new Map<string, Series[]>();

  function addSeries(series: Series): void {
    seriesById.set(series.id, series);
    for (const key of new Set(listSeriesNames(series).map(createNameKey))) {
      if (key) seriesByNameKey.set(key, [...(seriesByNameKey.get(key) ?? []), series]);
    }
  }

  return {
    async loadCandidates(rows: readonly ImportRow[]): Promise<void> {
      const keys = rows.flatMap((row) => [row.titleKey, ...row.otherNames.map(createNameKey)]);
      const ids = new Set([
        ...(await lookup.findIdsByNameKeys(keys.filter(Boolean))),
        ...rows.flatMap((row) => findMangaUpdatesId(row.sourceIds) ?? []),
      ]);
      const newIds = [...ids].filter((id) => !seriesById.has(id));
      for (const series of await lookup.readSeries(newIds)) {
        if (!series.hidden) addSeries(series);
      }
    },

    findSeries: (id: string) => seriesById.get(id),

    listCandidates(row: ImportRow): Candidate[] {
      const hits = [...new Set([row.title, ...row.otherNames])].flatMap((name) => {
        const key = name === row.title ? row.titleKey : createNameKey(name);
        return (seriesByNameKey.get(key) ?? []).map((series) => ({ series, name }));
      });
      return [...groupBy(hits, (hit) => hit.series)]
        .map(([series, seriesHits]) => ({
          series,
          matchedNames: seriesHits.map((hit) => hit.name),
        }))
        .sort((first, second) => second.series.followers - first.series.followers);
    },
  };
}

type CandidateIndex = ReturnType<typeof createCandidateIndex>;

function matchRow(row: ImportRow, index: CandidateIndex, format: ListFormat): RowMatch {
  const mangaUpdatesId = findMangaUpdatesId(row.sourceIds);
  const identified = mangaUpdatesId && index.findSeries(mangaUpdatesId);
  if (identified)
    return { row, seriesId: identified.id, suggestions: [{ series: identified, row }] };

  const candidates = index.listCandidates(row);
  if (candidates.length === 0) return { row, seriesId: null, suggestions: [] };

  // The catalogue confirms where the title ends.
  const warnings = row.warnings.filter(({ code }) => code !== 'uncertain_title');
  const namedRow = { ...row, warnings };
  // An id that the catalogue lacks belongs to another series, whatever its name.
  const series = mangaUpdatesId ? undefined : findCertainMatch(row, candidates, format);
  return {
    row: series ? namedRow : row,
    seriesId: series?.id ?? null,
    suggestions: candidates
      .slice(0, MAX_SUGGESTIONS)
      .map(({ series }) => ({ series, row: namedRow })),
  };
}

/** `Dokgo 2` is either chapter 2 of "Dokgo" or the title of its sequel. */
function matchBothParses(row: ImportRow, index: CandidateIndex, format: ListFormat): RowMatch {
  const primary = matchRow(row, index, format);
  const alternative = row.alternative && matchRow(row.alternative, index, format);
  if (!alternative?.suggestions.length) return primary;
  const alternativeIds = new Set(alternative.suggestions.map(({ series }) => series.id));
  const otherSuggestions = primary.suggestions.filter(
    ({ series }) => !alternativeIds.has(series.id),
  );
  if (otherSuggestions.length === 0) return primary.seriesId ? primary : alternative;
  return { row, seriesId: null, suggestions: [...alternative.suggestions, ...otherSuggestions] };
}

/** Sends to review the rows that reach one series by name although their ids differ. */
function demoteConflictingMatches(matches: RowMatch[]): RowMatch[] {
  const conflictingSeriesIds = new Set<string | null>();
  const sourceIdsBySeries = new Map<string, string[]>();
  for (const { row, seriesId } of matches) {
    if (seriesId === null || conflictingSeriesIds.has(seriesId)) continue;
    const knownIds = sourceIdsBySeries.get(seriesId) ?? [];
    if (haveConflictingIds(knownIds, row.sourceIds)) conflictingSeriesIds.add(seriesId);
    sourceIdsBySeries.set(seriesId, [...new Set([...knownIds, ...row.sourceIds])]);
  }
  for (const { row, seriesId, suggestions } of matches) {
    if (seriesId !== null) continue;
    for (const { series } of suggestions) {
      const knownIds = sourceIdsBySeries.get(series.id) ?? [];
      if (haveConflictingIds(knownIds, row.sourceIds)) conflictingSeriesIds.add(series.id);
    }
  }
  return matches.map((match) => {
    const isDemoted =
      conflictingSeriesIds.has(match.seriesId) &&
      findMangaUpdatesId(match.row.sourceIds) !== match.seriesId;
    return isDemoted ? { ...match, seriesId: null } : match;
  });
}

/** Matches by MangaUpdates id where a row has one, and otherwise by any of its names. */
export async function matchRows(
  rows: readonly ImportRow[],
  format: ListFormat,
  lookup: CatalogueLookup,
  reportProgress: ReportProgress,
): Promise<RowMatch[]> {
  const index = createCandidateIndex(lookup);
  const matches: RowMatch[] = [];
  await forEachBatch(rows, reportProgress, async (batch) => {
    await index.loadCandidates(
      batch.flatMap((row) => (row.alternative ? [row, row.alternative] : row)),
    );
    for (const row of batch) matches.push(matchBothParses(row, index, format));
  });
  return demoteConflictingMatches(matches);
}
