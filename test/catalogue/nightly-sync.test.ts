import { readLastCatalogueSync } from '@tracker/server/catalogue/sync/status';
import { expect, onTestFinished } from 'vitest';
import { runCatalogueSync, waitForCatalogueSync } from '../support/catalogue.ts';
import { addEntries, openTestPhone } from '../support/phone.ts';
import { createReader } from '../support/reader.ts';
import { startTestStack } from '../support/stack.ts';
import {
  buildLine,
  buildLines,
  putLines,
  readSeriesRow,
  recordDetailRequests,
  SERIES_ID,
  test,
  updateSeries,
} from './support.ts';

const FULL_LINE = buildLine({
  aliases: [{ title: 'Red Account Book' }],
  genres: ['Action'],
  authors: ['Han Sora'],
  status: 'releasing',
  chapters: 154,
  year: 2020,
  anilistPopularity: 900,
  muRating: 8,
  officialUrlEn: 'https://tapas.io/series/crimson-ledger',
  officialUrlFr: 'https://www.delitoon.com/detail/registre',
});

async function syncLines(stack, lines) {
  putLines(stack, lines);
  await runCatalogueSync(stack);
}

function syncWithSettings({ context }, settings) {
  return runCatalogueSync({ context: { ...context, config: { ...context.config, ...settings } } });
}

test('the scheduled job starts a nightly sync', async () => {
  const stack = await startTestStack({ catalogue: { kind: 'sample', seriesCount: 3 } });
  onTestFinished(() => stack.close());
  await waitForCatalogueSync(stack);
  const [schedule] = await stack.context.jobs.getSchedules('catalogue-nightly-sync');

  await stack.context.jobs.send(schedule.name);

  expect(schedule.cron).toBe('0 2 * * *');
  await expect
    .poll(() => readLastCatalogueSync(stack.db))
    .toMatchObject({ kind: 'nightly', state: 'succeeded', refreshedCount: 3 });
});

test('concurrent workers request each series once', async ({ stack }) => {
  await syncLines(stack, buildLines(3));
  const requestedIds = recordDetailRequests(stack);

  await Promise.all([runCatalogueSync(stack), runCatalogueSync(stack)]);

  expect(requestedIds.toSorted()).toEqual([1, 2, 3]);
});

test('fetches new series, then followed ones, then the rest', async ({ stack }) => {
  await syncLines(stack, buildLines(2));
  const phone = await openTestPhone(stack);
  await phone.library.runAction(addEntries([{ seriesId: '1' }]));
  await phone.sync.syncNow();
  putLines(stack, [buildLine()]);
  const requestedIds = recordDetailRequests(stack);

  await syncWithSettings(stack, { MANGAUPDATES_REQUEST_INTERVAL_MS: 60_000 });

  expect(requestedIds).toEqual([SERIES_ID, 1, 2]);
});

test('the rotation reaches every series over successive nights', async ({ stack }) => {
  await syncLines(stack, buildLines(4));
  const requestedIds = recordDetailRequests(stack);

  await syncWithSettings(stack, { CATALOGUE_ROTATION_SIZE: 2 });
  await syncWithSettings(stack, { CATALOGUE_ROTATION_SIZE: 2 });

  expect(requestedIds.toSorted()).toEqual([1, 2, 3, 4]);
});

test('stores a new chapter count and status', async ({ stack }) => {
  await syncLines(stack, [FULL_LINE]);

  await syncLines(stack, [{ ...FULL_LINE, chapters: 160, status: 'completed' }]);

  expect(await readSeriesRow(stack)).toMatchObject({ latestChapter: 160, pubStatus: 'finished' });
});

test('uses latest_chapter when it exceeds the count in the status', async ({ stack }) => {
  await syncLines(stack, [buildLine({ chapters: 91, statusText: '90 Chapters (Complete)' })]);

  expect(await readSeriesRow(stack)).toMatchObject({ latestChapter: 91 });
});

test('makes a new alias searchable', async ({ stack }) => {
  await syncLines(stack, [FULL_LINE]);
  const reader = await createReader(stack);

  await syncLines(stack, [{ ...FULL_LINE, aliases: [{ title: 'Scarlet Tally' }] }]);

  const response = await reader.sendRequest('GET', '/v1/search?q=scarlet+tally');
  expect(response.json().results).toMatchObject([{ matched: 'Scarlet Tally' }]);
});

test('hides a series that the source reclassifies as adult', async ({ stack }) => {
  await syncLines(stack, [FULL_LINE]);

  await syncLines(stack, [{ ...FULL_LINE, genres: ['Adult'] }]);

  expect(await readSeriesRow(stack)).toMatchObject({ hidden: true });
});

test('keeps the edits of a moderator', async ({ stack }) => {
  const edits = {
    summaryEn: 'Ours.',
    pubStatusOverride: 'finished',
    officialUrlOverride: 'https://manta.net/1',
  };
  await syncLines(stack, [FULL_LINE]);
  await updateSeries(stack, SERIES_ID, edits);

  await runCatalogueSync(stack);

  expect(await readSeriesRow(stack)).toMatchObject(edits);
});

test.for([
  ['a 404', 404, undefined],
  ['a persistent 500', 500, undefined],
  ['an HTML page', 200, '<html>'],
  ['an empty object', 200, {}],
  ['the record of another series', 200, { series_id: 5, title: 'Other' }],
  [
    'a record without optional fields',
    200,
    { series_id: SERIES_ID, title: FULL_LINE.title, latest_chapter: 12 },
  ],
])('%s in place of the details changes no value', async ([, status, body], { stack }) => {
  await syncLines(stack, [FULL_LINE]);
  const storedRow = await readSeriesRow(stack);
  stack.standIns.mangaUpdates.setInterceptor(
    ({ params }, reply) => params.id && reply.code(status).send(body),
  );

  await runCatalogueSync(stack);

  expect(await readSeriesRow(stack)).toEqual({
    ...storedRow,
    checkedAt: expect.any(Date),
    detailedAt: expect.any(Date),
  });
});

test('a source that lists nothing removes nothing, and the sync counts as failed', async ({
  stack,
}) => {
  await syncLines(stack, [FULL_LINE]);
  stack.standIns.mangaUpdates.resetSource();

  await runCatalogueSync(stack);

  expect(await readSeriesRow(stack)).toMatchObject({ title: FULL_LINE.title, hidden: false });
  expect(await readLastCatalogueSync(stack.db)).toMatchObject({ state: 'failed' });
});

test('an outage keeps the data and is reported', async ({ stack }) => {
  await syncLines(stack, [FULL_LINE]);
  const storedRow = await readSeriesRow(stack);
  stack.standIns.mangaUpdates.setInterceptor((_, reply) => reply.code(503).send());

  await expect(runCatalogueSync(stack)).rejects.toThrow('503');

  expect(await readSeriesRow(stack)).toEqual(storedRow);
  expect(await readLastCatalogueSync(stack.db)).toMatchObject({
    state: 'retrying',
    lastError: expect.stringContaining('503'),
  });
});

test('continues after losing its database connection', async ({ stack }) => {
  putLines(stack, [FULL_LINE]);
  stack.standIns.mangaUpdates.setInterceptor(() =>
    stack.context.pool.query(`
      select pg_terminate_backend(pid, 10000) from pg_locks join pg_database on oid = database
      where locktype = 'advisory' and datname = current_database()`),
  );
  await expect(runCatalogueSync(stack)).rejects.toThrow();
  stack.standIns.mangaUpdates.setInterceptor(null);

  await runCatalogueSync(stack);

  expect(await readSeriesRow(stack)).toMatchObject({ latestChapter: 154 });
});
