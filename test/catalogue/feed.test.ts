import { readFeedPage } from '@tracker/server/catalogue/feed';
import { expect } from 'vitest';
import { createReader } from '../support/reader.ts';
import { insertSeries } from '../support/series.ts';
import { buildSeeds, test, updateSeries } from './support.ts';

function readPage(stack, cursor = { version: 0 }) {
  return readFeedPage(stack.db, stack.serverUrl, cursor);
}

/** Inserts one series and returns a cursor at the end of the feed. */
async function insertAndReadFeed(stack, seed = {}) {
  const [series] = await insertSeries(stack, [{ title: 'Crimson Ledger', ...seed }]);
  return { id: series.sourceId, cursor: (await readPage(stack)).cursor };
}

test('sends new series in id order', async ({ stack }) => {
  await insertSeries(stack, [
    { id: 2, title: 'Second' },
    { id: 1, title: 'First' },
  ]);

  expect((await readPage(stack)).series).toMatchObject([{ id: '1' }, { id: '2' }]);
});

test.for(
  Object.entries({
    title: 'Renamed',
    aliases: ['Alias'],
    type: 'manhua',
    genres: ['Drama'],
    year: 1999,
    authors: ['Han Sora'],
    latestChapter: 121,
    sourcePubStatus: 'finished',
    sourceCoverUrl: 'https://cdn.example/2.jpg',
    sourceOfficialUrl: 'https://tapas.io/1',
    sourceOfficialUrlFr: 'https://delitoon.com/1',
    sourceFollowers: 2_000,
    sourceRating: 9,
    readerFollowers: 1,
    summaryEn: 'Summary',
    summaryFr: 'Résumé',
    officialUrlOverride: 'https://manta.net/1',
    pubStatusOverride: 'cancelled',
    returnConfirmed: true,
    returnedAt: new Date(0),
    hidden: true,
  }),
)('sends a series again after a change to %s', async ([column, value], { stack }) => {
  const { id, cursor } = await insertAndReadFeed(stack);

  await updateSeries(stack, id, { [column]: value });

  expect((await readPage(stack, cursor)).series).toMatchObject([{ sourceId: id }]);
});

test('sends nothing after a refresh with a small drift of the figures', async ({ stack }) => {
  const { id, cursor } = await insertAndReadFeed(stack, {
    sourceFollowers: 1_000,
    sourceRating: 8,
  });

  await updateSeries(stack, id, {
    sourceFollowers: 1_060,
    sourceRating: 8.02,
    detailedAt: new Date(),
  });

  expect(await readPage(stack, cursor)).toMatchObject({ series: [], cursor, reset: false });
});

test('sends a series once small drifts have added up', async ({ stack }) => {
  const { id, cursor } = await insertAndReadFeed(stack, { sourceFollowers: 1_000 });

  await updateSeries(stack, id, { sourceFollowers: 1_060 });
  await updateSeries(stack, id, { sourceFollowers: 1_120 });

  expect((await readPage(stack, cursor)).series).toMatchObject([{ followers: 1_120 }]);
});

test('does not skip a change that commits after a later one was read', async ({ stack }) => {
  const [early, late] = await insertSeries(stack, buildSeeds(2));
  const initialPage = await readPage(stack);

  const pageBeforeCommit = await stack.db.transaction().execute(async (transaction) => {
    await updateSeries({ db: transaction }, early.sourceId, { summaryEn: 'Early' });
    await updateSeries(stack, late.sourceId, { summaryEn: 'Late' });
    return readPage(stack, initialPage.cursor);
  });
  const pageAfterCommit = await readPage(stack, pageBeforeCommit.cursor);

  expect(pageBeforeCommit.series).toMatchObject([{ summaryEn: 'Late' }]);
  expect(pageAfterCommit.series).toMatchObject([{ summaryEn: 'Early' }]);
});

test('concurrent readers end with the last value of concurrent writers', async ({ stack }) => {
  const lastChapter = 30;
  const seriesList = await insertSeries(stack, buildSeeds(4));
  let isWriting = true;
  async function writeChapters({ sourceId }) {
    for (let latestChapter = 1; latestChapter <= lastChapter; latestChapter++) {
      await stack.db
        .transaction()
        .execute((db) => updateSeries({ db }, sourceId, { latestChapter }));
    }
  }
  async function readChapters() {
    const chaptersById = new Map();
    let page;
    for (let isLastRead = false; !isLastRead;) {
      isLastRead = !isWriting;
      page = await readPage(stack, page?.cursor);
      for (const { id, latestChapter } of page.series) chaptersById.set(id, latestChapter);
    }
    return [...chaptersById.values()];
  }

  const readers = Promise.all([readChapters(), readChapters(), readChapters()]);
  await Promise.all(seriesList.map(writeChapters));
  isWriting = false;

  expect((await readers).flat()).toEqual(Array(12).fill(lastChapter));
});

test('starts over for a cursor that is ahead of the server', async ({ stack }) => {
  const { id, cursor } = await insertAndReadFeed(stack);

  const page = await readPage(stack, { ...cursor, version: cursor.version + 1_000 });

  expect(page).toMatchObject({ reset: true, series: [{ sourceId: id }] });
});

test('compresses its response', async ({ stack }) => {
  await insertSeries(stack, buildSeeds(10));
  const { headers } = await createReader(stack);

  const response = await fetch(`${stack.serverUrl}/v1/catalogue`, { headers });

  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect((await response.json()).series).toHaveLength(10);
});

test.for([
  ['/v1/catalogue?version=1e30', 400],
  ['/v1/catalogue?feedId=%00', 200],
  ['/v1/series/99999999999999999999', 400],
  ['/v1/series/7', 404],
])('answers %s with %i', async ([url, expectedStatus], { stack }) => {
  const reader = await createReader(stack);

  expect((await reader.sendRequest('GET', url)).statusCode).toBe(expectedStatus);
});
