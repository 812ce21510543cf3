import { sql } from 'kysely';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { signInModerator } from '../support/moderator.ts';
import { createReader } from '../support/reader.ts';
import {
  createWaitingReader,
  getReport,
  insertHiatusSeries,
  readSeriesRow,
  registerDevice,
  sendReport,
  setUpStack,
  waitForPushes,
} from './support.ts';

const { stack, moderator } = setUpStack({ settings: { LOG_LEVEL: 'silent' } });
let series;

beforeEach(async () => {
  series = await insertHiatusSeries(stack);
});

test('a confirmation makes the series ongoing and closes every pending report', async () => {
  const readers = [await createReader(stack), await createReader(stack)];
  for (const reader of readers) await sendReport(reader, series);

  await moderator.confirmReturn(series.id);

  expect(await readSeriesRow(stack, series)).toMatchObject({ pubStatus: 'ongoing' });
  for (const reader of readers) expect((await getReport(reader, series)).state).toBe('confirmed');
});

test('each device of a waiting reader gets one push in its own language', async () => {
  const reader = await createWaitingReader(stack, series);
  const frenchToken = await registerDevice(reader, { language: 'fr' });

  await moderator.confirmReturn(series.id);

  expect(await waitForPushes(stack, reader.pushToken)).toMatchObject([
    { title: 'Crimson Ledger is back', data: { kind: 'return', seriesId: series.id } },
  ]);
  expect(await waitForPushes(stack, frenchToken)).toMatchObject([
    { title: 'Crimson Ledger est de retour' },
  ]);
});

test('the push uses the name that the reader chose', async () => {
  const reader = await createWaitingReader(stack, series, { entry: { displayTitle: 'Red Book' } });

  await moderator.confirmReturn(series.id);

  expect(await waitForPushes(stack, reader.pushToken)).toMatchObject([
    { title: 'Red Book is back' },
  ]);
});

test.each([
  ['is reading the series', { entry: { status: 'reading' } }],
  ['dropped the series', { entry: { status: 'dropped' } }],
  ['removed the series', { entry: { removed: true } }],
  ['has notifications off', { profile: { notificationsOn: false } }],
])('a reader who %s gets no push', async (_, options) => {
  const reader = await createWaitingReader(stack, series, options);

  await moderator.confirmReturn(series.id);

  expect(await waitForPushes(stack, reader.pushToken)).toEqual([]);
});

test('the return of a hidden series sends no push', async () => {
  const hiddenSeries = await insertHiatusSeries(stack, { hidden: true });
  const reader = await createWaitingReader(stack, hiddenSeries);

  await moderator.confirmReturn(hiddenSeries.id);

  expect(await waitForPushes(stack, reader.pushToken)).toEqual([]);
});

test('two moderators confirming at once send one push', async () => {
  const reader = await createWaitingReader(stack, series);
  const moderators = [moderator, await signInModerator(stack, 'second')];
  const blockedSessions = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `;
  // Holding the row makes both requests reach it before either commits.
  const blocker = await stack.db.startTransaction().execute();
  await sql`select from series where id = ${series.sourceId} for update`.execute(blocker);

  const confirmations = moderators.map((client) => client.confirmReturn(series.id));
  await expect.poll(async () => (await blockedSessions.execute(stack.db)).rows).toHaveLength(2);
  await blocker.commit().execute();
  await Promise.all(confirmations);

  expect(await waitForPushes(stack, reader.pushToken)).toHaveLength(1);
});

test('a confirmation that cannot queue its pushes changes nothing', async () => {
  const reader = await createWaitingReader(stack, series);
  await sendReport(reader, series);
  await sql`alter table push_messages add constraint fault check (false) not valid`.execute(
    stack.db,
  );
  onTestFinished(() => sql`alter table push_messages drop constraint fault`.execute(stack.db));

  await moderator.confirmReturn(series.id);

  expect(await readSeriesRow(stack, series)).toMatchObject({ pubStatus: 'hiatus' });
  expect(await getReport(reader, series)).toMatchObject({ state: 'pending' });
});

test('a confirmation ends a hiatus that a moderator had set', async () => {
  const correctedSeries = await insertHiatusSeries(stack, {
    sourcePubStatus: 'ongoing',
    pubStatusOverride: 'hiatus',
  });

  await moderator.confirmReturn(correctedSeries.id);

  expect(await readSeriesRow(stack, correctedSeries)).toMatchObject({
    pubStatus: 'ongoing',
    returnConfirmed: false,
  });
});

test('a withdrawn return puts the series back on hiatus', async () => {
  await moderator.confirmReturn(series.id);

  await moderator.submitForm(`/admin/returns/${series.id}/withdraw`);

  expect(await readSeriesRow(stack, series)).toMatchObject({
    pubStatus: 'hiatus',
    returnedAt: null,
  });
});

test('correcting the state closes the reports and sends no push', async () => {
  const reader = await createWaitingReader(stack, series);
  await sendReport(reader, series);
  const submitForm = await moderator.openSeriesForm(series.id);

  await submitForm({ pubStatusOverride: 'cancelled' });

  expect(await getReport(reader, series)).toMatchObject({ state: 'rejected' });
  expect(await waitForPushes(stack, reader.pushToken)).toEqual([]);
});
