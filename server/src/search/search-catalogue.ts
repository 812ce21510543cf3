import { searchSeries, type Candidate } from '@tracker/core/search/search-series';
import type { CandidateFilter } from '@tracker/core/search/candidate-filters';
import type { ServerContext } from '../context.ts';
import { formatInitialsQuery, listTermQueries } from './terms.ts';

/** A filter that selects this many names is broad: they are not all read. */
const BROAD_MATCH_COUNT = 1_000;
const POPULAR_MATCH_COUNT = 100;

// For a broad filter, `popular` walks the catalogue from the most followed series. It stops
// early, because matches are frequent. So no filter reads more than a few thousand rows.
const CANDIDATES_SQL = `
  with indexed as materialized (
    select * from series_names where terms @@ any($1::tsquery[]) limit ${BROAD_MATCH_COUNT}
  ), popular as (
    select names.*
    from (select id from series where not hidden order by followers desc) as ranked,
      lateral (
        select * from series_names where series_id = ranked.id offset 0
      ) as names
    where (select count(*) from indexed) = ${BROAD_MATCH_COUNT} and terms @@ any($1::tsquery[])
    limit ${POPULAR_MATCH_COUNT}
  )
  select series_id as "seriesId", name, name_index as "nameIndex", followers,
    avg_rating as "avgRating"
  from (
    table indexed union all table popular union all select * from series_names where key = $2
  ) as names
  join series on series.id = series_id
  where $4 or not hidden
  order by key = $2 desc,
    starts_with(key, $2) or starts_with(substr(key, article_length + 1), $2) or terms @@ $3::tsquery desc,
    strpos(key, $2) > 0 desc, followers desc
  limit $5`;

interface SearchOptions {
  /** For moderators. */
  includeHidden?: boolean;
}

/** Searches every name in the catalogue. Each result holds the series' row. */
export function searchCatalogue(
  { db, pool }: Pick<ServerContext, 'db' | 'pool'>,
  queryText: string,
  { includeHidden = false }: SearchOptions = {},
) {
  async function findCandidates(filter: CandidateFilter) {
    const { key, limit } = filter;
    const { rows } = await pool.query<Candidate>({
      name: 'find-search-candidates',
      text: CANDIDATES_SQL,
      values: [listTermQueries(filter), key, formatInitialsQuery(key), includeHidden, limit],
    });
    return rows;
  }

  async function readSeries(seriesIds: number[]) {
    const rows = await db.selectFrom('series').selectAll().where('id', 'in', seriesIds).execute();
    return new Map(rows.map((row) => [row.id, row]));
  }

  return searchSeries({ findCandidates, readSeries }, queryText);
}
