import { transferHiatusReports } from '@tracker/server/hiatus/transfer-reports';
import { beforeEach, expect, test } from 'vitest';
import { readFieldValue } from '../support/moderator.ts';
import { createReader } from '../support/reader.ts';
import {
  createWaitingReader,
  getReport,
  insertHiatusSeries,
  readSeriesRow,
  sendReport,
  setUpStack,
} from './support.ts';

const { stack, moderator } = setUpStack();
let series;
let reader;

beforeEach(async () => {
  await stack.db.deleteFrom('hiatusReports').execute();
  series = await insertHiatusSeries(stack);
  reader = await createReader(stack);
});

const listReports = () => stack.db.selectFrom('hiatusReports').selectAll().orderBy('id').execute();

/** Loads the queue, and returns a function that presses Reject on that page. */
async function openRejectionForm() {
  const maxReportId = readFieldValue((await moderator.getPage('/admin')).body, 'maxReportId');
  return () => moderator.submitForm(`/admin/returns/${series.id}/reject`, { maxReportId });
}

test('a report is pending, with its evidence link', async () => {
  await sendReport(reader, series, { evidenceUrl: 'https://example.com/notice' });

  expect(await getReport(reader, series)).toMatchObject({
    state: 'pending',
    evidenceUrl: 'https://example.com/notice',
  });
});

test('a reader does not see the report of another', async () => {
  await sendReport(reader, series);

  expect(await getReport(await createReader(stack), series)).toBeNull();
});

test('a report on a series that is not on hiatus is refused', async () => {
  const ongoingSeries = await insertHiatusSeries(stack, { sourcePubStatus: 'ongoing' });

  const response = await sendReport(reader, ongoingSeries);

  expect([response.statusCode, response.json().error.code]).toEqual([409, 'not_on_hiatus']);
});

test('a report on an unknown series is refused', async () => {
  expect((await sendReport(reader, { id: '404' })).statusCode).toBe(404);
});

test.each([
  ['a script URL', 'javascript:alert(1)'],
  ['another scheme', 'ftp://example.com'],
  ['a NUL character', 'https://example.com/\0'],
  ['too long', `https://example.com/${'a'.repeat(2_000)}`],
  ['a number', 7],
])('an evidence link that is %s is refused', async (_, evidenceUrl) => {
  expect((await sendReport(reader, series, { evidenceUrl })).statusCode).toBe(400);
});

test('concurrent reports of one reader store one', async () => {
  const responses = await Promise.all([1, 2, 3, 4].map(() => sendReport(reader, series)));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409, 409, 409]);
  expect(await listReports()).toHaveLength(1);
});

test('the database refuses a second pending report', async () => {
  await sendReport(reader, series);
  const duplicate = { seriesId: series.sourceId, userId: reader.userId, createdAt: new Date() };

  await expect(stack.db.insertInto('hiatusReports').values(duplicate).execute()).rejects.toThrow(
    'hiatus_reports_one_pending',
  );
});

test('a report that races a confirmation is never left pending', async () => {
  const readers = await Promise.all([1, 2, 3, 4, 5, 6].map(() => createReader(stack)));

  await Promise.all([
    moderator.confirmReturn(series.id),
    ...readers.map((racingReader) => sendReport(racingReader, series)),
  ]);

  expect(await listReports()).not.toContainEqual(expect.objectContaining({ state: 'pending' }));
});

test('a rejection closes the report and leaves the series on hiatus', async () => {
  await sendReport(reader, series);
  const rejectReports = await openRejectionForm();

  await rejectReports();

  expect(await getReport(reader, series)).toMatchObject({ state: 'rejected' });
  expect(await readSeriesRow(stack, series)).toMatchObject({ pubStatus: 'hiatus' });
});

test('a reader can report again after a rejection', async () => {
  await sendReport(reader, series);
  const rejectReports = await openRejectionForm();
  await rejectReports();

  await sendReport(reader, series);

  expect(await getReport(reader, series)).toMatchObject({ state: 'pending' });
});

test('a rejection leaves pending a report that the moderator has not seen', async () => {
  await sendReport(await createReader(stack), series);
  const rejectReports = await openRejectionForm();
  await sendReport(reader, series);

  await rejectReports();

  expect((await listReports()).map(({ state }) => state)).toEqual(['rejected', 'pending']);
});

test('the queue groups reports by series and starts with the most awaited', async () => {
  const awaitedSeries = await insertHiatusSeries(stack, { title: 'Awaited' });
  await createWaitingReader(stack, awaitedSeries);
  await sendReport(reader, series);
  await sendReport(await createReader(stack), series);
  await sendReport(reader, awaitedSeries);

  const { body } = await moderator.getPage('/admin');

  const listedIds = [...body.matchAll(/<h2 id="series-(\d+)"/g)].map(([, id]) => id);
  expect(listedIds).toEqual([awaitedSeries.id, series.id]);
});

test('the queue shows the real host of an evidence link, and no markup from it', async () => {
  await sendReport(reader, series, { evidenceUrl: 'https://trusted.example@other.example/"><b>' });

  const { body } = await moderator.getPage('/admin');

  expect(body).toContain('<strong>other.example</strong>');
  expect(body).not.toContain('<b>');
});

test('merging accounts keeps one pending report per series', async () => {
  const otherSeries = await insertHiatusSeries(stack);
  const absorbedReader = await createReader(stack);
  await sendReport(reader, series);
  await sendReport(absorbedReader, series);
  await sendReport(absorbedReader, otherSeries);

  await transferHiatusReports(stack.db, absorbedReader.userId, reader.userId);

  expect(await listReports()).toMatchObject([
    { userId: reader.userId, seriesId: series.sourceId },
    { userId: reader.userId, seriesId: otherSeries.sourceId },
  ]);
});
