import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { startCatalogueUpdates } from '@tracker/app/src/data/catalogue/catalogue-updates.ts';
import { downloadCatalogue } from '@tracker/app/src/data/catalogue/download-catalogue.ts';
import { fetchMissingSeries } from '@tracker/app/src/data/catalogue/missing-series.ts';
import { findSeriesIdsByNameKeys } from '@tracker/app/src/data/catalogue/name-index.ts';
import { updateProfile } from '@tracker/core/library/actions/profile';
import { createListItemId } from '@tracker/core/library/list-item-id';
import { createNameKey } from '@tracker/core/search/fold';
import { createSnapshot } from '@tracker/server/catalogue/create-snapshot';
import { createCatalogueSync } from '@tracker/server/catalogue/sync/sync-records';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { addEntries, openTestPhone } from '../support/phone.ts';
import { insertSeries } from '../support/series.ts';
import { buildSeeds, test, updateSeries } from './support.ts';

const TITLE = 'Crimson Ledger';

const fetchOffline = () => Promise.reject(new TypeError('Network request failed'));

function findIdsByName({ catalogue }, name: string) {
  return catalogue.runQuery((database) => findSeriesIdsByNameKeys(database, [createNameKey(name)]));
}

/** Downloads, and returns the number of series in each saved page. */
async function downloadAndCountSeries(phone): Promise<number[]> {
  const saveSpy = vi.spyOn(phone.catalogue, 'saveFeedPage').mockReset();
  await downloadCatalogue(phone);
  return saveSpy.mock.calls.map(([page]) => page.series.length);
}

/** Makes every page after the first one fail, as a full disk would. */
async function downloadFirstPage(phone): Promise<void> {
  const { saveFeedPage } = phone.catalogue;
  vi.spyOn(phone.catalogue, 'saveFeedPage')
    .mockImplementationOnce(saveFeedPage)
    .mockRejectedValue(new Error('disk full'));
  await expect(downloadCatalogue(phone)).rejects.toThrow('disk full');
}

async function openPhoneWithSeries(stack) {
  const [series] = await insertSeries(stack, [{ title: TITLE }]);
  const phone = await openTestPhone(stack);
  await downloadCatalogue(phone);
  return { phone, series };
}

function silenceWarnings(): void {
  const warnSpy = vi.spyOn(console, 'warn').mockReturnValue();
  onTestFinished(() => warnSpy.mockRestore());
}

describe('download', () => {
  test('stores every page and survives a relaunch', async ({ stack }) => {
    await insertSeries(stack, buildSeeds(300));
    const phone = await openTestPhone(stack);

    await downloadCatalogue(phone);

    const { catalogue } = await openTestPhone(stack, phone.services);
    expect(catalogue.feedStore.getState()).toMatchObject({ isComplete: true, seriesCount: 300 });
  });

  test('takes only changes afterwards', async ({ stack }) => {
    await insertSeries(stack, buildSeeds(5));
    const { phone, series } = await openPhoneWithSeries(stack);
    await updateSeries(stack, series.sourceId, { latestChapter: 121 });

    expect(await downloadAndCountSeries(phone)).toEqual([1]);
  });

  test('updates a series that is on screen', async ({ stack }) => {
    const { phone, series } = await openPhoneWithSeries(stack);
    await phone.catalogue.loadSeries([series.id]);
    await updateSeries(stack, series.sourceId, { latestChapter: 121 });

    await downloadCatalogue(phone);

    expect(phone.catalogue.seriesStore.getState().get(series.id).latestChapter).toBe(121);
  });

  test('runs no statement while a library task is in progress', async ({ stack }) => {
    await insertSeries(stack, buildSeeds(1));
    const phone = await openTestPhone(stack);
    const database = phone.services.databases.get('catalogue.db');
    const { execAsync } = database;
    const querySpy = vi.spyOn(database, 'getAllAsync');
    let queryCountAfterTask;
    vi.spyOn(database, 'execAsync').mockImplementationOnce((beginStatement) => {
      queryCountAfterTask = phone.library.runQuery(async () => {
        await setImmediate();
        return querySpy.mock.calls.length;
      });
      return execAsync(beginStatement);
    });

    await downloadCatalogue(phone);

    expect(await queryCountAfterTask).toBe(0);
  });

  test('resumes after an interruption', async ({ stack }) => {
    await insertSeries(stack, buildSeeds(300));
    const phone = await openTestPhone(stack);
    await downloadFirstPage(phone);

    expect(await downloadAndCountSeries(phone)).toEqual([50]);
  });

  test('is incomplete while the server is filling', async ({ stack }) => {
    await createCatalogueSync(stack.context);

    const { phone } = await openPhoneWithSeries(stack);

    expect(phone.catalogue.feedStore.getState()).toMatchObject({
      isComplete: false,
      seriesCount: 1,
    });
  });

  test('a hidden series leaves search but keeps its title', async ({ stack }) => {
    const { phone, series } = await openPhoneWithSeries(stack);
    await updateSeries(stack, series.sourceId, { hidden: true });

    await downloadCatalogue(phone);

    expect(await findIdsByName(phone, TITLE)).toEqual([]);
    expect(await phone.catalogue.readSeries([series.id])).toMatchObject([{ titles: [TITLE] }]);
  });

  test('a cached response does not replace a more recent series', async ({ stack }) => {
    const { phone, series } = await openPhoneWithSeries(stack);
    await updateSeries(stack, series.sourceId, { latestChapter: 121 });
    await downloadCatalogue(phone);

    await phone.catalogue.saveSeries([series]);

    expect(await phone.catalogue.readSeries([series.id])).toMatchObject([{ latestChapter: 121 }]);
  });
});

describe('after a server restore', () => {
  async function restoreServer(stack, seeds) {
    await stack.db.deleteFrom('series').execute();
    await stack.context.pool.query('alter sequence series_feed_version restart');
    await stack.db.updateTable('serverState').set({ epoch: randomUUID() }).execute();
    await insertSeries(stack, seeds);
  }

  test('the phone takes the older values of the backup', async ({ stack }) => {
    const { phone, series } = await openPhoneWithSeries(stack);
    await restoreServer(stack, [
      { id: series.sourceId, title: 'Old Title', updatedAt: new Date(0) },
    ]);

    await downloadCatalogue(phone);

    expect(await findIdsByName(phone, 'Old Title')).toEqual([series.id]);
  });

  test('a series that the backup lacks leaves search but keeps its title', async ({ stack }) => {
    const { phone, series } = await openPhoneWithSeries(stack);
    await restoreServer(stack, [{ title: 'Other' }]);

    await downloadCatalogue(phone);

    expect(await findIdsByName(phone, TITLE)).toEqual([]);
    expect(await phone.catalogue.readSeries([series.id])).toMatchObject([{ titles: [TITLE] }]);
  });

  test('an unchanged series stays searchable', async ({ stack }) => {
    const { phone, series } = await openPhoneWithSeries(stack);
    await stack.db.updateTable('serverState').set({ epoch: randomUUID() }).execute();

    await downloadCatalogue(phone);

    expect(await findIdsByName(phone, TITLE)).toEqual([series.id]);
  });
});

describe('missing series', () => {
  test.for([
    ['the library', (seriesId) => addEntries([{ seriesId }])],
    ['the top 5', (seriesId) => updateProfile({ topFive: [null, seriesId] })],
    [
      'a list',
      (seriesId) => () => ({
        patches: [
          { kind: 'listItems', id: createListItemId('list', seriesId), fields: { addedAt: 1 } },
        ],
      }),
    ],
  ])('fetches only the series that %s refers to', async ([, createAction], { stack }) => {
    const [referenced, other] = await insertSeries(stack, buildSeeds(2));
    const phone = await openTestPhone(stack);
    await phone.library.runAction(createAction(referenced.id));

    await fetchMissingSeries(phone);

    expect(await phone.catalogue.readSeries([referenced.id, other.id])).toEqual([referenced]);
  });

  test('a new entry does not wait for the bulk download', async ({ stack }) => {
    const [series] = await insertSeries(stack, [{ title: TITLE }]);
    const phone = await openTestPhone(stack);
    void phone.catalogue.enqueueDownload(() => new Promise(() => {}));
    onTestFinished(startCatalogueUpdates(phone));

    await phone.library.runAction(addEntries([{ seriesId: series.id }]));

    await expect.poll(() => phone.catalogue.readSeries([series.id])).toEqual([series]);
  });
});

describe('release snapshot', () => {
  function openPhoneWithSnapshot(stack, archive: Uint8Array, options = {}) {
    return openTestPhone(stack, {
      catalogueSnapshot: { readArchive: async () => archive },
      ...options,
    });
  }

  test('makes a first launch without a connection searchable', async ({ stack }) => {
    const [series] = await insertSeries(stack, [{ title: TITLE }]);
    const archivePath = path.join(stack.settings.COVER_DIRECTORY, '../snapshot.zip');
    await promisify(execFile)('npm', ['run', 'catalogue:snapshot', '--', archivePath], {
      env: { ...process.env, DATABASE_URL: stack.databaseUrl, PUBLIC_URL: stack.serverUrl },
    });
    const phone = await openPhoneWithSnapshot(stack, await readFile(archivePath), {
      fetch: fetchOffline,
    });

    onTestFinished(startCatalogueUpdates(phone));

    await expect.poll(() => findIdsByName(phone, TITLE)).toEqual([series.id]);
  });

  test('leaves only later changes to download', async ({ stack }) => {
    const [series] = await insertSeries(stack, buildSeeds(300));
    const { archive } = await createSnapshot(stack.db, stack.serverUrl);
    await updateSeries(stack, series.sourceId, { latestChapter: 121 });
    const phone = await openPhoneWithSnapshot(stack, archive);

    expect(await downloadAndCountSeries(phone)).toEqual([250, 50, 1]);
  });

  test('resumes an interrupted installation without a connection', async ({ stack }) => {
    silenceWarnings();
    await insertSeries(stack, buildSeeds(500));
    const { archive } = await createSnapshot(stack.db, stack.serverUrl);
    const phone = await openPhoneWithSnapshot(stack, archive);
    await downloadFirstPage(phone);
    const relaunchedPhone = await openTestPhone(stack, { ...phone.services, fetch: fetchOffline });

    await expect(downloadCatalogue(relaunchedPhone)).rejects.toThrow('no response');

    expect(relaunchedPhone.catalogue.feedStore.getState()).toMatchObject({
      isComplete: true,
      seriesCount: 500,
    });
  });

  test('falls back to the feed when the archive is corrupt', async ({ stack }) => {
    silenceWarnings();
    await insertSeries(stack, buildSeeds(3));
    const phone = await openPhoneWithSnapshot(stack, new Uint8Array(100));

    expect(await downloadAndCountSeries(phone)).toEqual([3]);
  });

  test('is refused for an empty catalogue', async ({ stack }) => {
    await expect(createSnapshot(stack.db, stack.serverUrl)).rejects.toThrow(
      'empty or still filling',
    );
  });
});
