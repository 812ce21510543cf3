import { beforeEach, expect, test } from 'vitest';
import { runCatalogueSync } from '../support/catalogue.ts';
import {
  createWaitingReader,
  DAY_MS,
  getReport,
  insertHiatusSeries,
  readSeriesRow,
  sendReport,
  setUpStack,
  waitForPushes,
} from './support.ts';

const { stack, moderator } = setUpStack();
let series;
let reader;

beforeEach(async () => {
  stack.clock.offsetMs = 0;
  series = await insertHiatusSeries(stack, { latestChapter: 120 });
  reader = await createWaitingReader(stack, series);
});

async function syncWithSource(fields) {
  const line = { muId: series.sourceId, title: 'Crimson Ledger', type: 'manhwa', chapters: 120 };
  stack.standIns.mangaUpdates.putSeries({ ...line, ...fields });
  await runCatalogueSync(stack);
}

const listPushes = () => waitForPushes(stack, reader.pushToken);

test('a source that still says hiatus undoes neither a return nor an edit', async () => {
  const edits = {
    summaryEn: 'Our summary.',
    summaryFr: 'Notre résumé.',
    officialUrlOverride: 'https://official.example/',
  };
  const submitForm = await moderator.openSeriesForm(series.id);
  await submitForm(edits);
  await moderator.confirmReturn(series.id);

  await syncWithSource({ status: 'hiatus', chapters: 121, officialUrlEn: 'https://tapas.io/x' });

  expect((await reader.sendRequest('GET', `/v1/series/${series.id}`)).json()).toMatchObject({
    latestChapter: 121,
    pubStatus: 'ongoing',
    summaryEn: edits.summaryEn,
    summaryFr: edits.summaryFr,
    officialUrl: edits.officialUrlOverride,
  });
});

test('a return that the sync finds is pushed once and confirms the reports', async () => {
  await sendReport(reader, series);

  await syncWithSource({ status: 'releasing' });
  await syncWithSource({ status: 'releasing', chapters: 121 });

  expect(await listPushes()).toMatchObject([{ title: 'Crimson Ledger is back' }]);
  expect(await getReport(reader, series)).toMatchObject({ state: 'confirmed' });
});

test('a confirmed return is not announced again when the source catches up', async () => {
  await moderator.confirmReturn(series.id);

  await syncWithSource({ status: 'releasing', chapters: 125 });

  expect(await listPushes()).toHaveLength(1);
});

test('the return from a second hiatus is announced too', async () => {
  await moderator.confirmReturn(series.id);
  await syncWithSource({ status: 'releasing', chapters: 150 });
  await syncWithSource({ status: 'hiatus', chapters: 150 });
  expect(await listPushes()).toHaveLength(1);
  stack.clock.offsetMs = 90 * DAY_MS;

  await syncWithSource({ status: 'releasing', chapters: 150 });

  expect(await listPushes()).toHaveLength(2);
});

test('a status that flips back and forth at the source is announced once', async () => {
  for (const status of ['releasing', 'hiatus', 'releasing']) await syncWithSource({ status });

  expect(await listPushes()).toHaveLength(1);
});

test('a hiatus that ends with the final chapters is a return', async () => {
  await syncWithSource({ status: 'completed', chapters: 124 });

  expect(await listPushes()).toHaveLength(1);
});

test('a hiatus that ends in cancellation rejects the reports and sends no push', async () => {
  await sendReport(reader, series);

  await syncWithSource({ status: 'cancelled' });

  expect(await getReport(reader, series)).toMatchObject({ state: 'rejected' });
  expect(await listPushes()).toEqual([]);
});

test('the source announces no return while a moderator holds the state at hiatus', async () => {
  const submitForm = await moderator.openSeriesForm(series.id);
  await submitForm({ pubStatusOverride: 'hiatus' });

  await syncWithSource({ status: 'releasing' });

  expect(await readSeriesRow(stack, series)).toMatchObject({
    sourcePubStatus: 'ongoing',
    pubStatus: 'hiatus',
  });
  expect(await listPushes()).toEqual([]);
});

test('the status page shows how the last sync ended', async () => {
  await syncWithSource({ status: 'hiatus' });

  expect((await moderator.getPage('/admin/status')).body).toContain('succeeded');
});
