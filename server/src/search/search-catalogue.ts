import type { CandidateFilter } from '@tracker/core/search/candidate-filters';
import { searchSeries, type Candidate } from '@tracker/core/search/search-series';
import { CamelCasePlugin, createQueryId, type UnknownRow } from 'kysely';
import type { SeriesRow } from '../catalogue/tables.ts';
import type { ServerContext } from '../context.ts';
import { formatInitialsQuery, listTermQueries } from './terms.ts';

const TIMESTAMP_COLUMNS = [
  'detailedAt',
  'checkedAt',
  'returnedAt',
  'updatedAt',
] satisfies (keyof SeriesRow)[];

const camelCasePlugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });

/** Converts the JSON of `series` rows to what Kysely returns for them. */
async function parseSeriesRows(jsonRows: UnknownRow[]): Promise<SeriesRow[]> {
  const { rows } = await camelCasePlugin.transformResult({
    result: { rows: jsonRows },
    queryId: createQueryId(),
  });
  for (const row of rows) {
    for (const column of TIMESTAMP_COLUMNS) row[column] &&= new Date(row[column] as string);
  }
  return rows as SeriesRow[];
}

/** Searches every name in the catalogue. `includeHidden` is for moderators. */
export function searchCatalogue(
  { db, pool }: Pick<ServerContext, 'db' | 'pool'>,
  queryText: string,
  { includeHidden = false } = {},
) {
  const seriesById = new Map<number, SeriesRow>();

  /** The rows of the leading candidates come with them, so most searches take one round trip. */
  async function findCandidates(filter: CandidateFilter): Promise<Candidate[]> {
    const { key, limit } = filter;
    const { rows } = await pool.query<{
      candidates: Candidate[] | null;
      leading_series: UnknownRow[] | null;
    }>({
      name: 'find-search-candidates',
      text: 'select * from find_search_candidates($1, $2, $3, $4, $5)',
      values: [listTermQueries(filter), key, formatInitialsQuery(key), includeHidden, limit],
    });
    for (const row of await parseSeriesRows(rows[0]?.leading_series ?? []))
      seriesById.set(row.id, row);
    return rows[0]?.candidates ?? [];
  }

  async function readSeries(seriesIds: number[]) {
    const missingIds = seriesIds.filter((id) => !seriesById.has(id));
    if (missingIds.length > 0) {
      const rows = await db
        .selectFrom('series')
        .selectAll()
        .where('id', 'in', missingIds)
        .execute();
      for (const row of rows) seriesById.set(row.id, row);
    }
    return seriesById;
  }

  return searchSeries({ findCandidates, readSeries }, queryText);
}
