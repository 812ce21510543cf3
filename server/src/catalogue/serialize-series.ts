import type { FigureOrigin, Series } from '@tracker/core/catalogue/series';
import type { SeriesRow } from './tables.ts';

function getFigureOrigin(sourceCount: number, readerCount: number): FigureOrigin {
  if (readerCount === 0) return 'source';
  return sourceCount === 0 ? 'readers' : 'blended';
}

export function serializeSeries(row: SeriesRow, publicUrl: string): Series {
  return {
    id: String(row.id),
    sourceId: row.id,
    titles: [row.title],
    aliases: row.aliases,
    type: row.type,
    genres: row.genres,
    year: row.year,
    authors: row.authors,
    pubStatus: row.pubStatus,
    returnedAt: row.returnedAt?.toISOString() ?? null,
    latestChapter: row.latestChapter,
    coverUrl: row.sourceCoverUrl && `${publicUrl}/covers/${row.id}`,
    sourceCoverUrl: row.sourceCoverUrl,
    summaryEn: row.summaryEn,
    summaryFr: row.summaryFr,
    officialUrl: row.officialUrlOverride ?? row.sourceOfficialUrl,
    officialUrlFr: row.officialUrlOverride ? null : row.sourceOfficialUrlFr,
    followers: row.followers,
    followersOrigin: getFigureOrigin(row.sourceFollowers, row.readerFollowers),
    avgRating: row.avgRating,
    ratingOrigin: getFigureOrigin(row.sourceRatingVotes, row.readerRatingCount),
    updatedAt: row.updatedAt.toISOString(),
    ...(row.hidden && { hidden: true }),
    ...(!row.detailedAt && !row.checkedAt && { detailsPending: true }),
  };
}
