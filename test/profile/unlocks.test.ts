import {
  UNLOCK_CHECK_DELAY_MS,
  watchUnlocks,
} from '@tracker/app/src/features/cosmetics/watch-unlocks.ts';
import { decrementChapter, incrementChapter } from '@tracker/core/library/actions/chapters';
import { setStatus } from '@tracker/core/library/actions/entries';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { addEntries } from '../support/phone.ts';
import { openOfflinePhone } from './support.ts';

const ONE_CHAPTER_SHORT = [{ seriesId: '1', chapter: 9 }];

async function openWatchedPhone(entries) {
  const phone = await openOfflinePhone(entries);
  const celebrations = [];
  onTestFinished(watchUnlocks(phone, (titles) => celebrations.push(titles.map(({ id }) => id))));
  await vi.advanceTimersByTimeAsync(UNLOCK_CHECK_DELAY_MS);
  return { ...phone, celebrations };
}

async function runAndCheck({ library }, action) {
  await library.runAction(action);
  await vi.advanceTimersByTimeAsync(UNLOCK_CHECK_DELAY_MS);
}

const listUnlockedIds = ({ library }) => [...library.getState().unlocks.keys()];

beforeEach(() => vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('a +1 that reaches a threshold is celebrated offline', async () => {
  const phone = await openWatchedPhone(ONE_CHAPTER_SHORT);

  await runAndCheck(phone, incrementChapter('1'));

  expect(phone.celebrations).toEqual([['awakened']]);
});

test('a status change unlocks a title', async () => {
  const phone = await openWatchedPhone(ONE_CHAPTER_SHORT);

  await runAndCheck(phone, setStatus('1', 'completed'));

  expect(listUnlockedIds(phone)).toEqual(['first-clear']);
});

test('the check is not part of the tap', async () => {
  const phone = await openWatchedPhone(ONE_CHAPTER_SHORT);

  await phone.library.runAction(incrementChapter('1'));

  expect(listUnlockedIds(phone)).toEqual([]);
});

test('an unlock stays when the total falls below its threshold', async () => {
  const phone = await openWatchedPhone(ONE_CHAPTER_SHORT);
  await runAndCheck(phone, incrementChapter('1'));

  await runAndCheck(phone, decrementChapter('1'));

  expect(listUnlockedIds(phone)).toEqual(['awakened']);
});

test('crossing a threshold again is not celebrated again', async () => {
  const phone = await openWatchedPhone(ONE_CHAPTER_SHORT);
  await runAndCheck(phone, incrementChapter('1'));
  await runAndCheck(phone, decrementChapter('1'));

  await runAndCheck(phone, incrementChapter('1'));

  expect(phone.celebrations).toHaveLength(1);
});

test('a large import is one celebration', async () => {
  const phone = await openWatchedPhone([]);
  const entries = Array.from({ length: 500 }, (_, index) => ({
    seriesId: String(index + 1),
    chapter: 50,
    status: 'completed',
  }));

  await runAndCheck(phone, addEntries(entries));

  expect(phone.celebrations.map((titleIds) => titleIds.length)).toEqual([18]);
});

test('a title earned by restored rows unlocks without a celebration', async () => {
  const otherPhone = await openOfflinePhone([{ seriesId: '1', chapter: 50 }]);
  const phone = await openWatchedPhone([]);
  await phone.library.restoreBackup(await otherPhone.library.exportRows());

  await runAndCheck(phone, incrementChapter('1'));

  expect(listUnlockedIds(phone)).toEqual(['awakened']);
  expect(phone.celebrations).toEqual([]);
});

test('a title earned before the app was closed is stored at launch', async () => {
  const phone = await openWatchedPhone([{ seriesId: '1', chapter: 10 }]);

  expect(listUnlockedIds(phone)).toEqual(['awakened']);
});

test('an unlock whose write failed is stored after the next action', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await openWatchedPhone(ONE_CHAPTER_SHORT);
  await phone.library.runAction(incrementChapter('1'));
  vi.spyOn(phone.services.databases.get('library.db'), 'runAsync').mockRejectedValueOnce(
    new Error('SQLITE_FULL'),
  );
  await vi.advanceTimersByTimeAsync(UNLOCK_CHECK_DELAY_MS);
  expect(listUnlockedIds(phone)).toEqual([]);

  await runAndCheck(phone, incrementChapter('1'));

  expect(listUnlockedIds(phone)).toEqual(['awakened']);
});
