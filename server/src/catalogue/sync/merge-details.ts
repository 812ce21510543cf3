import type { SourceSeries } from '../mangaupdates/parse-record.ts';
import type { SeriesRow } from '../tables.ts';

function selectNonEmpty(sourceValues: string[], storedValues: string[]): string[] {
  return sourceValues.length > 0 ? sourceValues : storedValues;
}

/** Only a count in the status text can lower the stored chapter. */
function mergeLatestChapter(stored: SeriesRow, source: SourceSeries): number | null {
  const chapterCount = source.chapterCount || (stored.latestChapter ?? 0);
  return Math.max(chapterCount, source.latestRelease) || null;
}

/** The columns that the sync owns. A value that `source` lacks never blanks the stored one. */
export function mergeDetails(stored: SeriesRow, source: SourceSeries) {
  return {
    id: stored.id,
    title: source.title,
    aliases: selectNonEmpty(source.aliases, stored.aliases),
    type: source.type ?? stored.type,
    genres: selectNonEmpty(source.genres, stored.genres),
    year: source.year ?? stored.year,
    authors: selectNonEmpty(source.authors, stored.authors),
    latestChapter: mergeLatestChapter(stored, source),
    sourcePubStatus: source.pubStatus === 'unknown' ? stored.sourcePubStatus : source.pubStatus,
    sourceCoverUrl: source.coverUrl ?? stored.sourceCoverUrl,
    sourceOfficialUrl: source.officialUrl ?? stored.sourceOfficialUrl,
    sourceOfficialUrlFr: source.officialUrlFr ?? stored.sourceOfficialUrlFr,
    sourceFollowers: source.followers || stored.sourceFollowers,
    sourceRating: source.rating ?? stored.sourceRating,
    sourceRatingVotes: source.ratingVotes || stored.sourceRatingVotes,
    hidden: stored.hidden || source.isAdult,
  };
}
