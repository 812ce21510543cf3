import { expect, test } from 'vitest';
import { isBackFromHiatus, isReportVisible } from './rules.ts';

const DAY_MS = 86_400_000;
const RETURN_TIME = Date.UTC(2027, 0, 10);
const SERIES = { pubStatus: 'ongoing', returnedAt: new Date(RETURN_TIME).toISOString() };
const ENTRY = { status: 'on_hold', updatedAt: RETURN_TIME - DAY_MS };
const CONFIRMED_REPORT = { state: 'confirmed', closedAt: SERIES.returnedAt };

test('a series that returned while it was on hold is back from hiatus', () => {
  expect(isBackFromHiatus(SERIES, ENTRY)).toBe(true);
});

test.each([
  ['was put on hold after its return', SERIES, { ...ENTRY, updatedAt: RETURN_TIME + 1 }],
  ['was resumed', SERIES, { ...ENTRY, status: 'reading' }],
  ['is on hiatus again', { ...SERIES, pubStatus: 'hiatus' }, ENTRY],
  ['never returned', { ...SERIES, returnedAt: null }, ENTRY],
])('a series that %s is not back from hiatus', (_, series, entry) => {
  expect(isBackFromHiatus(series, entry)).toBe(false);
});

test('the outcome of a report is visible for 30 days', () => {
  expect(isReportVisible(CONFIRMED_REPORT, SERIES, RETURN_TIME + 29 * DAY_MS)).toBe(true);
  expect(isReportVisible(CONFIRMED_REPORT, SERIES, RETURN_TIME + 30 * DAY_MS)).toBe(false);
});

test('a confirmed report is not visible once the series is on hiatus again', () => {
  expect(isReportVisible(CONFIRMED_REPORT, { pubStatus: 'hiatus' }, RETURN_TIME)).toBe(false);
});
