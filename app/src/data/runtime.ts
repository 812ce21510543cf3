import { listEntries, listPinnedIds } from '@tracker/core/library/selectors';
import type { LibraryState } from '@tracker/core/library/state';
import type { DeviceServices } from '../platform/device-services.ts';
import { createApiClient } from './api/client.ts';
import { createSessionManager } from './api/session.ts';
import { openCatalogue } from './catalogue/catalogue.ts';
import { deferStatements } from './catalogue/defer-statements.ts';
import { createLibrary } from './library/library.ts';
import { clearLibraryStorage, openLibraryStorage } from './library/storage.ts';
import { openPreferences } from './preferences.ts';
import { createSyncScheduler } from './sync/scheduler.ts';

const MAX_INITIAL_SERIES = 100;

function listInitialSeriesIds(state: LibraryState): string[] {
  const recentIds = listEntries(state, 'reading')
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .map(({ id }) => id);
  return [...listPinnedIds(state), ...recentIds].slice(0, MAX_INITIAL_SERIES);
}

export type Runtime = Awaited<ReturnType<typeof openRuntime>>;

/** Opens the data layer. It makes no network request and has no dependency on React. */
export async function openRuntime(services: DeviceServices & { serverUrl: string }) {
  const storage = await openLibraryStorage(await services.openDatabase('library.db'));
  // In a browser both files share one worker; this way a tap waits for one statement at most.
  const waitForLibrary = () => storage.enqueueTask(async () => {});
  const catalogue = await openCatalogue(
    deferStatements(await services.openDatabase('catalogue.db'), waitForLibrary),
  );
  const preferences = await openPreferences(storage);

  const session = createSessionManager(services, async (cause) => {
    // A secret can outlive a reinstall. A library that never synced is not the deleted account's.
    if (cause === 'refusal' && storage.checkpointStore.getState().cursor === null) return;
    await clearLibraryStorage(storage);
    await preferences.clearValues();
  });
  const api = createApiClient(services, session);
  const sync = createSyncScheduler({ storage, api, getTime: services.getTime });
  const library = createLibrary(storage, services, () => sync.handleCommit());

  // The first screen draws these, so they are loaded before it renders.
  await catalogue.loadSeries(listInitialSeriesIds(library.getState()));
  return { library, catalogue, preferences, session, api, sync };
}
