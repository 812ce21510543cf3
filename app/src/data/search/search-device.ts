import type { SearchResult } from '@tracker/core/api/search';
import type { CandidateFilter } from '@tracker/core/search/candidate-filters';
import { searchSeries, type Candidate } from '@tracker/core/search/search-series';
import type { SqlDatabase } from '../../platform/sql-database.ts';
import type { Catalogue } from '../catalogue/catalogue.ts';

function findCandidates(database: SqlDatabase, filter: CandidateFilter): Promise<Candidate[]> {
  const conditions = filter.alternatives.map((fragments) =>
    fragments.map(() => 'instr(key, ?)').join(' AND '),
  );
  const hasInitials = 'instr(initials, padded_key) > 0';
  if (filter.kind === 'literal') conditions.push(hasInitials);
  return database.getAllAsync<Candidate>(
    `SELECT series_id AS seriesId, name, name_index AS nameIndex, followers, avg_rating AS avgRating
     FROM (SELECT ? AS query_key, ? AS padded_key)
       CROSS JOIN series_names CROSS JOIN series_figures USING (series_id)
     WHERE ${conditions.join(' OR ')}
     ORDER BY key = query_key DESC,
       instr(key, query_key) IN (1, article_length + 1) OR ${hasInitials} DESC,
       instr(key, query_key) > 0 DESC, followers DESC
     LIMIT ?`,
    [filter.key, ` ${filter.key} `, ...filter.alternatives.flat(), filter.limit],
  );
}

/** Searches the device's copy of the catalogue, with the server's ranking and highlighting. */
export function searchDevice(
  catalogue: Pick<Catalogue, 'runQuery' | 'readSeries'>,
  queryText: string,
): Promise<SearchResult[]> {
  return searchSeries(
    {
      findCandidates: (filter) =>
        catalogue.runQuery((database) => findCandidates(database, filter)),
      async readSeries(seriesIds) {
        const seriesList = await catalogue.readSeries(seriesIds.map(String));
        return new Map(seriesList.map((series) => [series.sourceId, series]));
      },
    },
    queryText,
  );
}
