import { feedPageSchema, type FeedPage } from '@tracker/core/api/catalogue';
import { readSnapshotPages } from '@tracker/core/catalogue/snapshot-archive';
import type { DeviceServices } from '../../platform/device-services.ts';
import type { ApiClient } from '../api/client.ts';
import type { Catalogue } from './catalogue.ts';
import type { CatalogueSnapshot } from './snapshot.ts';

export interface DownloadDependencies {
  catalogue: Catalogue;
  api: ApiClient;
  services: DeviceServices & { catalogueSnapshot?: CatalogueSnapshot | null };
}

/** Saves the pages after the device's cursor, so an interrupted installation resumes. */
async function installSnapshot(catalogue: Catalogue, snapshot: CatalogueSnapshot): Promise<void> {
  const { cursor } = catalogue.feedStore.getState();
  for (const page of readSnapshotPages(await snapshot.readArchive())) {
    if (cursor && cursor.feedId !== page.cursor.feedId) return;
    if (!cursor || cursor.version <= page.cursor.version) await catalogue.saveFeedPage(page);
    // Skipped pages are inflated too; yielding keeps them from adding up to one long task.
    await new Promise((resolve) => setTimeout(resolve));
  }
}

/** Brings the device's copy up to date: from the bundled snapshot first, then from the feed. */
export function downloadCatalogue({ catalogue, api, services }: DownloadDependencies) {
  return catalogue.enqueueDownload(async () => {
    if (services.catalogueSnapshot && !catalogue.feedStore.getState().isComplete) {
      // The feed holds everything that an unreadable snapshot does.
      await installSnapshot(catalogue, services.catalogueSnapshot).catch(console.warn);
    }
    let page: FeedPage;
    do {
      const query = { ...catalogue.feedStore.getState().cursor };
      page = await api.sendRequest({ path: '/v1/catalogue', query, schema: feedPageSchema });
      await catalogue.saveFeedPage(page);
    } while (page.hasMore);
  });
}
