import { removeEntry } from '@tracker/core/library/actions/entries';
import { updateProfile } from '@tracker/core/library/actions/profile';
import {
  ESTABLISHED_READER,
  refreshReaderFigures,
} from '@tracker/server/rankings/refresh-reader-figures';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addEntries, openTestPhone } from '../support/phone.ts';
import { createReader } from '../support/reader.ts';
import { insertSeries } from '../support/series.ts';
import { startTestStack } from '../support/stack.ts';

const DAY_MS = 86_400_000;
const SOURCE_FIGURES = {
  followers: 1_000,
  followersOrigin: 'source',
  avgRating: 4,
  ratingOrigin: 'source',
};
const UNKNOWN_TO_SOURCE = { sourceFollowers: 0, sourceRating: null, sourceRatingVotes: 0 };

let stack;

beforeAll(async () => {
  stack = await startTestStack();
});
afterAll(() => stack.close());

async function insertOneSeries(seed = {}): Promise<string> {
  const [series] = await insertSeries(stack, [{ title: 'Crimson Ledger', ...seed }]);
  return series.id;
}

async function requestSeries(seriesId: string) {
  const reader = await createReader(stack);
  return (await reader.sendRequest('GET', `/v1/series/${seriesId}`)).json();
}

async function syncAction(phone, action) {
  await phone.library.runAction(action);
  await phone.sync.syncNow();
}

async function createAccountWithEntry(entry) {
  const phone = await openTestPhone(stack, { getTime: stack.context.services.getTime });
  await syncAction(phone, addEntries([entry]));
  return phone;
}

/** Each day, every one of `activePhones` syncs an edit and the daily job runs. */
async function advanceDays(dayCount: number, activePhones) {
  for (let day = 0; day < dayCount; day++) {
    stack.clock.offsetMs += DAY_MS;
    for (const phone of activePhones)
      await syncAction(phone, updateProfile({ topFiveLabel: `Day ${day}` }));
    await refreshReaderFigures(stack.context);
  }
}

test('blends an established reader with the source', async () => {
  const seriesId = await insertOneSeries();
  const phone = await createAccountWithEntry({ seriesId, rating: 5 });

  await advanceDays(ESTABLISHED_READER.minAgeDays, [phone]);

  expect(await requestSeries(seriesId)).toMatchObject({
    followers: 1_001,
    followersOrigin: 'blended',
    avgRating: expect.closeTo(4.01, 2),
    ratingOrigin: 'blended',
  });
});

test('a burst of new accounts changes no figure, however active they are', async () => {
  const seriesId = await insertOneSeries();
  const phones = await Promise.all(
    Array.from({ length: 10 }, () => createAccountWithEntry({ seriesId, rating: 5 })),
  );

  await advanceDays(ESTABLISHED_READER.minAgeDays - 1, phones);

  expect(await requestSeries(seriesId)).toMatchObject(SOURCE_FIGURES);
});

test('an account that was active on one day never counts, however often the job ran', async () => {
  const seriesId = await insertOneSeries();
  const phone = await createAccountWithEntry({ seriesId });
  for (const rating of [3, 4, 5]) {
    await syncAction(phone, addEntries([{ seriesId, rating }]));
    await refreshReaderFigures(stack.context);
  }

  await advanceDays(ESTABLISHED_READER.minAgeDays, []);

  expect(await requestSeries(seriesId)).toMatchObject(SOURCE_FIGURES);
});

test('a reader who dropped a series rates it but does not follow it', async () => {
  const seriesId = await insertOneSeries();
  const phone = await createAccountWithEntry({ seriesId, status: 'dropped', rating: 1 });

  await advanceDays(ESTABLISHED_READER.minAgeDays, [phone]);

  expect(await requestSeries(seriesId)).toMatchObject({
    followers: 1_000,
    avgRating: expect.closeTo(3.97, 2),
  });
});

test('a removed entry stops counting', async () => {
  const seriesId = await insertOneSeries();
  const phone = await createAccountWithEntry({ seriesId, rating: 5 });
  await advanceDays(ESTABLISHED_READER.minAgeDays, [phone]);

  await syncAction(phone, removeEntry(seriesId));
  await advanceDays(1, []);

  expect(await requestSeries(seriesId)).toMatchObject(SOURCE_FIGURES);
});

test('one five-star vote gives no rating to a series that the source has not rated', async () => {
  const seriesId = await insertOneSeries({
    ...UNKNOWN_TO_SOURCE,
    readerRatingCount: 1,
    readerRatingSum: 5,
  });

  expect((await requestSeries(seriesId)).avgRating).toBeNull();
});

test('a few five-star votes stay near the neutral prior', async () => {
  const seriesId = await insertOneSeries({
    ...UNKNOWN_TO_SOURCE,
    readerRatingCount: 5,
    readerRatingSum: 25,
  });

  expect(await requestSeries(seriesId)).toMatchObject({ avgRating: 3.8, ratingOrigin: 'readers' });
});

test('many ratings of our readers outgrow the source', async () => {
  const seriesId = await insertOneSeries({ readerRatingCount: 9_900, readerRatingSum: 19_800 });

  expect((await requestSeries(seriesId)).avgRating).toBeCloseTo(2.02);
});
