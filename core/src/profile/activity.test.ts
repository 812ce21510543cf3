import { describe, expect, test } from 'vitest';
import { buildHeatmapWeeks, computeStreaks } from './activity.ts';

const createActivity = (days) => new Map(days.map((day) => [day, 1]));

describe('computeStreaks', () => {
  const THREE_DAYS = createActivity(['2028-02-28', '2028-02-29', '2028-03-01']);

  test('is zero without activity', () => {
    expect(computeStreaks(new Map(), '2028-03-01')).toEqual({ current: 0, best: 0 });
  });

  test('counts consecutive days across a leap day', () => {
    expect(computeStreaks(THREE_DAYS, '2028-03-01')).toEqual({ current: 3, best: 3 });
  });

  test('keeps the streak while today has no activity yet', () => {
    expect(computeStreaks(THREE_DAYS, '2028-03-02').current).toBe(3);
  });

  test('ends the streak after a whole day without activity', () => {
    expect(computeStreaks(THREE_DAYS, '2028-03-03')).toEqual({ current: 0, best: 3 });
  });

  test('keeps the streak when travel moves the date back', () => {
    expect(computeStreaks(THREE_DAYS, '2028-02-29').current).toBe(3);
  });

  test('starts again after a gap', () => {
    const activity = createActivity(['2028-03-05', ...THREE_DAYS.keys()]);

    expect(computeStreaks(activity, '2028-03-05')).toEqual({ current: 1, best: 3 });
  });
});

describe('buildHeatmapWeeks', () => {
  test('covers the 365 days that end today', () => {
    const days = buildHeatmapWeeks(new Map(), '2027-01-08').flat();

    expect([days.length, days[0].day, days.at(-1).day]).toEqual([365, '2026-01-09', '2027-01-08']);
  });

  test('starts a week on Monday', () => {
    expect(buildHeatmapWeeks(new Map(), '2027-01-08').at(-1)[0]).toMatchObject({
      day: '2027-01-04',
      weekdayIndex: 0,
    });
  });

  test.each([
    [1, 1],
    [2, 1],
    [3, 2],
    [6, 3],
    [12, 4],
    [300, 4],
  ])('%d chapters are level %d', (chapterCount, expectedLevel) => {
    const weeks = buildHeatmapWeeks(new Map([['2027-01-08', chapterCount]]), '2027-01-08');

    expect(weeks.flat().at(-1).level).toBe(expectedLevel);
  });
});
