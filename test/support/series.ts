import { serializeSeries } from '@tracker/server/catalogue/serialize-series';
import type { CatalogueTables } from '@tracker/server/catalogue/tables';
import { indexSeriesNames } from '@tracker/server/search/index-names';
import type { Insertable } from 'kysely';
import type { Stack } from '../../dev/stack/start-stack.ts';

export type SeriesSeed = Partial<Insertable<CatalogueTables['series']>> & { title: string };

// Above 32 bits, as real MangaUpdates ids are.
let lastSeriesId = 90_000_000_000;

/** Inserts detailed, searchable series with generated covers. Returns them as the API would. */
export async function insertSeries(
  { db, serverUrl, standInUrl }: Pick<Stack, 'db' | 'serverUrl' | 'standInUrl'>,
  seeds: readonly SeriesSeed[],
) {
  const values = seeds.map(({ id = ++lastSeriesId, ...seed }) => ({
    id,
    type: 'manhwa' as const,
    genres: ['Action', 'Fantasy'],
    year: 2021,
    latestChapter: 120,
    sourcePubStatus: 'ongoing' as const,
    sourceCoverUrl: `${standInUrl}/covers/${id}.jpg?title=${encodeURIComponent(seed.title)}`,
    sourceFollowers: 1_000,
    sourceRating: 8,
    sourceRatingVotes: 200,
    detailedAt: new Date(),
    ...seed,
  }));
  const rows = await db.insertInto('series').values(values).returningAll().execute();
  await indexSeriesNames(db, rows);
  return rows.map((row) => serializeSeries(row, serverUrl));
}
