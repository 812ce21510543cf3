import type { CoverSize } from '@tracker/core/catalogue/cover-sizes';
import type { ServerContext } from '../context.ts';

/** The cover of `seriesId` as WebP, or null if it has none or its source fails. */
export async function readCover(
  { db, services, log }: Pick<ServerContext, 'db' | 'services' | 'log'>,
  seriesId: number,
  size: CoverSize,
): Promise<Buffer | null> {
  const series = await db
    .selectFrom('series')
    .select('sourceCoverUrl')
    .where('id', '=', seriesId)
    .executeTakeFirst();
  if (!series?.sourceCoverUrl) return null;
  return services.coverCache.readImage(series.sourceCoverUrl, size, log).catch((err: unknown) => {
    log.info({ err, seriesId }, 'Cover unavailable');
    return null;
  });
}
