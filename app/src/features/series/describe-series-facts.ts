import type { Series } from '@tracker/core/catalogue/series';
import type { TFunction } from 'i18next';

type SeriesFacts = Pick<Series, 'type' | 'authors' | 'year' | 'pubStatus' | 'latestChapter'>;

/** The text that replaces a missing summary. Unknown facts are left out. */
export function describeSeriesFacts(series: SeriesFacts, t: TFunction): string {
  const { type, authors, year, pubStatus, latestChapter } = series;
  const [first, second] = authors;
  const authorNames = first && second ? t('series.facts.twoAuthors', { first, second }) : first;
  const introduction = [
    t(`series.facts.type.${type}`),
    authorNames ? t('series.facts.authors', { names: authorNames }) : '',
    year === null ? '' : t('series.facts.year', { year }),
    '.',
  ].join('');
  if (!latestChapter) return `${introduction} ${t('series.facts.unknownLength')}`;
  const chapters = t('common.chapterCount', { count: latestChapter });
  return `${introduction} ${t(`series.facts.length.${pubStatus}`, { chapters })}`;
}
