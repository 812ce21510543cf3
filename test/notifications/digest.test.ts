import { runNotificationJob } from '@tracker/server/notifications/plugin';
import { beforeEach, expect, test } from 'vitest';
import { createPushReader, DAY_MS, HOUR_MS, setUpStack, waitForPushes } from '../hiatus/support.ts';
import { insertSeries } from '../support/series.ts';
import { setLatestChapter } from './support.ts';

const NEXT_UTC_MIDNIGHT = Math.ceil(Date.now() / DAY_MS) * DAY_MS;

const { stack } = setUpStack();
let series;

/** Hours from 24 are on the following days. */
function setUtcHour(hour) {
  stack.clock.offsetMs = NEXT_UTC_MIDNIGHT + hour * HOUR_MS - Date.now();
}

beforeEach(async () => {
  setUtcHour(4);
  await stack.db.deleteFrom('pushDevices').execute();
  [series] = await insertSeries(stack, [{ title: 'Iron Bloom', latestChapter: 40 }]);
  await setLatestChapter(stack, series, 42);
});

function createDigestReader({ entry, profile, ...options } = {}) {
  return createPushReader(stack, {
    entries: [{ seriesId: series.id, chapter: 40, ...entry }],
    profile: { digestOn: true, ...profile },
    ...options,
  });
}

async function listPushesAt(utcHour, { pushToken }) {
  setUtcHour(utcHour);
  await runNotificationJob(stack.context);
  return waitForPushes(stack, pushToken);
}

test.each([
  { city: 'London', utcOffsetMinutes: 0, utcHour: 18 },
  { city: 'Seoul', utcOffsetMinutes: 540, utcHour: 9 },
  { city: 'Delhi', utcOffsetMinutes: 330, utcHour: 12.5 },
  { city: 'Vancouver', utcOffsetMinutes: -480, utcHour: 26 },
])('a device in $city gets the digest at 18:00', async ({ utcOffsetMinutes, utcHour }) => {
  const reader = await createDigestReader({ device: { utcOffsetMinutes } });

  expect(await listPushesAt(utcHour - 0.25, reader)).toEqual([]);
  expect(await listPushesAt(utcHour, reader)).toMatchObject([
    { title: '2 new chapters', body: 'Iron Bloom', data: { kind: 'digest' } },
  ]);
});

test.each([
  ['has not opted in', { profile: { digestOn: false } }],
  ['has notifications off', { profile: { notificationsOn: false } }],
  ['has the series on hold', { entry: { status: 'on_hold' } }],
  ['has read the new chapters', { entry: { chapter: 42 } }],
])('a reader who %s gets no digest', async (_, options) => {
  expect(await listPushesAt(18, await createDigestReader(options))).toEqual([]);
});

test('a chapter found after the digest waits for the next day', async () => {
  const reader = await createDigestReader();
  await listPushesAt(18, reader);
  await setLatestChapter(stack, series, 43);

  expect(await listPushesAt(20, reader)).toHaveLength(1);
  expect((await listPushesAt(24 + 18, reader))[1]).toMatchObject({ title: '1 new chapter' });
});

test('a day without new chapters has no digest', async () => {
  const reader = await createDigestReader();
  await listPushesAt(18, reader);

  expect(await listPushesAt(24 + 18, reader)).toHaveLength(1);
});

test('no digest is sent at night after an outage', async () => {
  expect(await listPushesAt(23, await createDigestReader())).toEqual([]);
});

test('concurrent runs queue one digest', async () => {
  const reader = await createDigestReader();
  setUtcHour(18);

  await Promise.all([1, 2, 3].map(() => runNotificationJob(stack.context)));

  expect(await waitForPushes(stack, reader.pushToken)).toHaveLength(1);
});

test('a digest names three series and counts the others', async () => {
  const seeds = ['A', 'B', 'C', 'D', 'E'].map((title) => ({ title, latestChapter: 10 }));
  const seriesList = await insertSeries(stack, seeds);
  for (const updated of seriesList) await setLatestChapter(stack, updated, 11);
  await setLatestChapter(stack, seriesList[4], 12);
  const reader = await createDigestReader({
    entries: seriesList.map(({ id }) => ({ seriesId: id })),
    device: { language: 'fr' },
  });

  expect(await listPushesAt(18, reader)).toMatchObject([
    { title: '6 nouveaux chapitres', body: 'E, A, B et 2 autres' },
  ]);
});
