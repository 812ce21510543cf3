import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { feedPageSchema, type FeedPage } from '../api/catalogue.ts';

function getPageFileName(pageIndex: number): string {
  return `page-${pageIndex}.json`;
}

/** A ZIP archive with one file per feed page. */
export function createSnapshotArchive(pages: readonly FeedPage[]): Uint8Array {
  const files = pages.map(
    (page, pageIndex) => [getPageFileName(pageIndex), strToU8(JSON.stringify(page))] as const,
  );
  return zipSync(Object.fromEntries(files), { level: 9 });
}

/** Inflates one page per iteration, so that no step blocks the thread for long. */
export function* readSnapshotPages(archive: Uint8Array): Generator<FeedPage> {
  for (let pageIndex = 0; ; pageIndex++) {
    const fileName = getPageFileName(pageIndex);
    const file = unzipSync(archive, { filter: ({ name }) => name === fileName })[fileName];
    if (!file) return;
    yield feedPageSchema.parse(JSON.parse(strFromU8(file)));
  }
}
