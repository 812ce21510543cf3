import { getOffsetAfterArticle, parseSearchText } from '@tracker/core/search/search-text';
import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import { listIndexTerms } from './terms.ts';

interface NamedSeries {
  id: number;
  title: string;
  aliases: string[];
}

function listNameRows({ id, title, aliases }: NamedSeries) {
  return [title, ...aliases].map(parseSearchText).map((name, nameIndex) => ({
    series_id: id,
    name_index: nameIndex,
    name: name.text,
    key: name.key,
    article_length: getOffsetAfterArticle(name),
    // A prefix or an initial can end inside a surrogate pair, which PostgreSQL's JSON rejects.
    terms: listIndexTerms(name).join(' ').toWellFormed(),
  }));
}

/**
 * Replaces the search rows of `series`, atomically. Call it whenever a title or aliases change.
 * An unchanged name is not rewritten.
 */
export async function indexSeriesNames(db: Database, series: readonly NamedSeries[]) {
  if (series.length === 0) return;
  await sql`
    with names as (
      select * from json_to_recordset(${JSON.stringify(series.flatMap(listNameRows))}) as name (
        series_id bigint, name_index integer, name text, key text, article_length integer, terms text
      )
    ), removed as (
      delete from series_names
      using (select series_id, count(*) as name_count from names group by series_id) as counts
      where series_names.series_id = counts.series_id and name_index >= name_count
    )
    insert into series_names (series_id, name_index, name, key, article_length, terms)
    select series_id, name_index, name, key, article_length,
      array_to_tsvector(string_to_array(terms, ' '))
    from names
    on conflict (series_id, name_index) do update
      set name = excluded.name, key = excluded.key,
        article_length = excluded.article_length, terms = excluded.terms
      where series_names.name <> excluded.name
  `.execute(db);
}
