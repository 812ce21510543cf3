import { listSeriesNames, type Series } from '@tracker/core/catalogue/series';
import { groupBy } from '@tracker/core/group-by';
import type { CatalogueLookup } from '@tracker/core/import/match-rows';
import { createNameKey } from '@tracker/core/search/fold';
import { CommandError } from '@tracker/server/command-error';
import { readCatalogueFile, type CatalogueLine } from './mangaupdates/catalogue-file.ts';
import { parseCatalogueSetting } from './mangaupdates/dev-catalogue.ts';
import { generateSampleSeries } from './mangaupdates/sample/generate-sample.ts';

/** Fills the fields that matching reads: the id, the names, the followers and the chapter count. */
function convertLine(line: CatalogueLine): Series {
  return {
    id: String(line.muId),
    sourceId: line.muId,
    titles: [line.title],
    aliases: line.aliases.map(({ title }) => title),
    followers: line.anilistPopularity ?? 0,
    latestChapter: line.chapters || null,
    type: line.type,
    genres: line.genres,
    year: line.year ?? null,
    authors: line.authors,
    pubStatus: 'unknown',
    returnedAt: null,
    coverUrl: null,
    sourceCoverUrl: null,
    summaryEn: null,
    summaryFr: null,
    officialUrl: null,
    officialUrlFr: null,
    followersOrigin: 'source',
    avgRating: null,
    ratingOrigin: 'source',
    updatedAt: new Date(0).toISOString(),
  };
}

/** The series that the `CATALOGUE` setting names, without a server. */
export function loadCatalogueSeries(setting: string | undefined): Series[] {
  const catalogue = parseCatalogueSetting(setting);
  if (catalogue.kind === 'live') {
    throw new CommandError('CATALOGUE=live needs a server; set CATALOGUE to a file or unset it');
  }
  const lines =
    catalogue.kind === 'file' ? readCatalogueFile(catalogue.path) : generateSampleSeries();
  return lines.map(convertLine);
}

/** It offers no close spellings: those only ever lead to a review, never to a certain match. */
export function createMemoryLookup(seriesList: readonly Series[]): CatalogueLookup {
  const seriesById = new Map(seriesList.map((series) => [series.id, series]));
  const names = seriesList.flatMap((series) =>
    listSeriesNames(series).map((name) => ({ id: series.id, name })),
  );
  const namesByKey = groupBy(names, ({ name }) => createNameKey(name));
  return {
    readSeries: async (ids) => ids.flatMap((id) => seriesById.get(id) ?? []),
    findIdsByNameKeys: async (keys) =>
      keys.flatMap((key) => namesByKey.get(key) ?? []).map(({ id }) => id),
    searchSeries: async () => [],
  };
}
