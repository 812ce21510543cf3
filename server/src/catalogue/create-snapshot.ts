import type { FeedPage } from '@tracker/core/api/catalogue';
import { createSnapshotArchive } from '@tracker/core/catalogue/snapshot-archive';
import { CommandError } from '../command-error.ts';
import type { Database } from '../database/connection.ts';
import { readFeedPage } from './feed.ts';

/** Archives the whole feed with its cursors, so that a device continues from the last page. */
export async function createSnapshot(db: Database, publicUrl: string) {
  const pages: FeedPage[] = [];
  let page: FeedPage | undefined;
  do {
    page = await readFeedPage(db, publicUrl, page?.cursor ?? { version: 0 });
    pages.push({ ...page, series: page.series.filter(({ hidden }) => !hidden) });
  } while (page.hasMore);

  const seriesCount = pages.reduce((sum, { series }) => sum + series.length, 0);
  if (page.isFilling || seriesCount === 0) {
    throw new CommandError('The catalogue at DATABASE_URL is empty or still filling; see /health.');
  }
  return { archive: createSnapshotArchive(pages), seriesCount };
}
