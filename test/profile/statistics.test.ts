import { readDailyActivity } from '@tracker/app/src/features/profile/read-daily-activity.ts';
import {
  decrementChapter,
  incrementChapter,
  setChapter,
} from '@tracker/core/library/actions/chapters';
import { removeEntry } from '@tracker/core/library/actions/entries';
import { listStartedSeriesIds } from '@tracker/core/profile/genres';
import { computeTotals } from '@tracker/core/profile/totals';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { openOfflinePhone, redirectSeries, runActions } from './support.ts';

const FIFTY_ROUNDS = Array.from({ length: 50 }, () => [
  incrementChapter('1'),
  decrementChapter('1'),
]).flat();

const readActivity = async ({ library }) =>
  Object.fromEntries(await library.runQuery(readDailyActivity));

async function openPhoneAt(isoTime, timeZone, entries = [{ seriesId: '1', chapter: 12 }]) {
  vi.stubEnv('TZ', timeZone);
  vi.setSystemTime(isoTime);
  return openOfflinePhone(entries);
}

const openPhone = (entries) => openPhoneAt('2027-03-10T12:00Z', 'UTC', entries);

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

describe.each([
  { time: '2027-03-10T23:30-07:00', home: 'America/Phoenix', destination: 'Asia/Seoul' },
  { time: '2027-03-10T00:30+09:00', home: 'Asia/Seoul', destination: 'America/Phoenix' },
])('a +1 at $time', ({ time, home, destination }) => {
  test('counts on the local day', async () => {
    const phone = await openPhoneAt(time, home);

    await runActions(phone, [incrementChapter('1')]);

    expect(await readActivity(phone)).toEqual({ '2027-03-10': 1 });
  });

  test('stays on that day after travel', async () => {
    const phone = await openPhoneAt(time, home);
    await runActions(phone, [incrementChapter('1')]);

    vi.stubEnv('TZ', destination);

    expect(await readActivity(phone)).toEqual({ '2027-03-10': 1 });
  });
});

describe('daily activity', () => {
  test('adding a series at chapter 190 adds nothing', async () => {
    expect(await readActivity(await openPhone([{ seriesId: '1', chapter: 190 }]))).toEqual({});
  });

  test.each([12, 128.1])(
    'fifty rounds of +1 and −1 from chapter %d add nothing',
    async (chapter) => {
      const phone = await openPhone([{ seriesId: '1', chapter }]);

      await runActions(phone, FIFTY_ROUNDS);

      expect(await readActivity(phone)).toEqual({});
    },
  );

  test('a +1 from a decimal chapter is one chapter', async () => {
    const phone = await openPhone([{ seriesId: '1', chapter: 128.5 }]);

    await runActions(phone, [incrementChapter('1')]);

    expect(await readActivity(phone)).toEqual({ '2027-03-10': 1 });
  });

  test('a typed jump between two taps is left out', async () => {
    const phone = await openPhone();

    await runActions(phone, [incrementChapter('1'), setChapter('1', 90), incrementChapter('1')]);

    expect(await readActivity(phone)).toEqual({ '2027-03-10': 2 });
  });

  test('a −1 takes nothing from another series', async () => {
    const phone = await openPhone();

    await runActions(phone, [incrementChapter('2'), decrementChapter('1')]);

    expect(await readActivity(phone)).toEqual({ '2027-03-10': 1 });
  });

  test('a −1 cancels a +1 made before the series was redirected', async () => {
    const phone = await openPhone([]);

    await runActions(phone, [
      incrementChapter('custom-a'),
      redirectSeries('custom-a', '1'),
      decrementChapter('1'),
    ]);

    expect(await readActivity(phone)).toEqual({});
  });

  test('a chapter tapped on two phones counts once', async () => {
    const phones = [await openPhone(), await openPhone()];
    for (const phone of phones) await runActions(phone, [incrementChapter('1')]);

    await phones[0].library.restoreBackup(await phones[1].library.exportRows());

    expect(await readActivity(phones[0])).toEqual({ '2027-03-10': 1 });
  });
});

describe('totals', () => {
  const ENTRIES = [
    { seriesId: '1', chapter: 190 },
    { seriesId: '2', chapter: 10.5, status: 'completed' },
    { seriesId: '3', status: 'plan' },
  ];

  test('sum the current chapters and count the entries', async () => {
    const { library } = await openPhone(ENTRIES);

    expect(computeTotals(library.getState())).toEqual({ chapters: 200, completed: 1, series: 3 });
  });

  test('gain nothing from fifty rounds of +1 and −1', async () => {
    const state = await runActions(await openPhone(ENTRIES), FIFTY_ROUNDS);

    expect(computeTotals(state).chapters).toBe(200);
  });

  test('leave out a removed entry', async () => {
    const state = await runActions(await openPhone(ENTRIES), [removeEntry('2')]);

    expect(computeTotals(state)).toEqual({ chapters: 190, completed: 0, series: 2 });
  });

  test('count a redirected series once', async () => {
    const phone = await openPhone([
      { seriesId: '1', chapter: 5 },
      { seriesId: 'custom-a', chapter: 8 },
    ]);

    const state = await runActions(phone, [redirectSeries('custom-a', '1')]);

    expect(computeTotals(state)).toEqual({ chapters: 8, completed: 0, series: 1 });
  });
});

test('the genre chart leaves out planned series', async () => {
  const { library } = await openPhone([{ seriesId: '1' }, { seriesId: '2', status: 'plan' }]);

  expect(listStartedSeriesIds(library.getState())).toEqual(['1']);
});
