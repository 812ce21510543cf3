import { setStatus, updateEntry } from '@tracker/core/library/actions/entries';
import { runNotificationJob } from '@tracker/server/notifications/plugin';
import { transferPushDevices } from '@tracker/server/notifications/transfer-devices';
import { beforeEach, expect, test } from 'vitest';
import {
  createPushReader,
  createWaitingReader,
  setUpStack,
  waitForPushes,
} from '../hiatus/support.ts';
import { insertSeries } from '../support/series.ts';
import { setLatestChapter } from './support.ts';

const { stack } = setUpStack();
let series;
let reader;

beforeEach(async () => {
  [series] = await insertSeries(stack, [{ title: 'Iron Bloom', latestChapter: 40 }]);
  reader = await createWaitingReader(stack, series, { entry: { notifyAtChapter: 50 } });
});

const listPushes = () => waitForPushes(stack, reader.pushToken);

test('nothing is sent before the chosen chapter', async () => {
  await setLatestChapter(stack, series, 49.5);

  expect(await listPushes()).toEqual([]);
});

test.each([50, 53])('the reminder is sent when the series reaches chapter %d', async (chapter) => {
  await setLatestChapter(stack, series, chapter);

  expect(await listPushes()).toMatchObject([
    { title: 'Iron Bloom reached chapter 50', data: { kind: 'reminder', seriesId: series.id } },
  ]);
});

test('the reminder is sent once', async () => {
  await setLatestChapter(stack, series, 50);

  await setLatestChapter(stack, series, 51);
  await runNotificationJob(stack.context);

  expect(await listPushes()).toHaveLength(1);
});

test('choosing a later chapter gives another reminder', async () => {
  await setLatestChapter(stack, series, 50);
  await reader.syncAction(updateEntry(series.id, { notifyAtChapter: 60 }));

  await setLatestChapter(stack, series, 60);

  expect(await listPushes()).toHaveLength(2);
});

test('resuming the series cancels the reminder', async () => {
  await reader.syncAction(setStatus(series.id, 'reading'));

  await setLatestChapter(stack, series, 50);

  expect(await listPushes()).toEqual([]);
});

test('a reminder that syncs after its chapter came out is still sent', async () => {
  await setLatestChapter(stack, series, 45);
  await reader.syncAction(updateEntry(series.id, { notifyAtChapter: 42 }));

  await runNotificationJob(stack.context);

  expect(await listPushes()).toHaveLength(1);
});

test('merging accounts does not repeat a reminder', async () => {
  await setLatestChapter(stack, series, 50);
  const survivor = await createPushReader(stack);
  await transferPushDevices(stack.db, reader.userId, survivor.userId);
  await survivor.syncAction(updateEntry(series.id, { status: 'on_hold', notifyAtChapter: 50 }));
  await stack.db.deleteFrom('users').where('id', '=', reader.userId).execute();

  await runNotificationJob(stack.context);

  expect(await listPushes()).toHaveLength(1);
});
