import type { CandidateFilter } from '@tracker/core/search/candidate-filters';
import { searchSeries, type Candidate } from '@tracker/core/search/search-series';
import { CamelCasePlugin, createQueryId } from 'kysely';
import type { Pool } from 'pg';
import type { SeriesRow } from '../catalogue/tables.ts';
import type { ServerContext } from '../context.ts';
import { formatInitialsQuery, listTermQueries } from './terms.ts';

const camelCasePlugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });

async function findCandidates(pool: Pool, filter: CandidateFilter, includeHidden: boolean) {
  const { key, limit } = filter;
  const { rows } = await pool.query<{ candidates: Candidate[] }>({
    name: 'find-search-candidates',
    text: 'select find_search_candidates($1, $2, $3, $4, $5) as candidates',
    values: [listTermQueries(filter), key, formatInitialsQuery(key), includeHidden, limit],
  });
  return rows[0]?.candidates ?? [];
}

async function readSeries(pool: Pool, seriesIds: number[]) {
  const { rows } = await pool.query({
    name: 'read-search-results',
    text: 'select series.* from unnest($1::bigint[]) as ids (id) join series using (id)',
    values: [seriesIds],
  });
  const result = await camelCasePlugin.transformResult({
    result: { rows },
    queryId: createQueryId(),
  });
  return new Map((result.rows as SeriesRow[]).map((row) => [row.id, row]));
}

/** Searches every name in the catalogue. `includeHidden` is for moderators. */
export function searchCatalogue(
  { pool }: Pick<ServerContext, 'pool'>,
  queryText: string,
  { includeHidden = false } = {},
) {
  return searchSeries(
    {
      findCandidates: (filter) => findCandidates(pool, filter, includeHidden),
      readSeries: (seriesIds) => readSeries(pool, seriesIds),
    },
    queryText,
  );
}
