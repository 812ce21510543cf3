import { expect, test } from 'vitest';
import { summarizeHistory } from './reading-history.ts';

function buildEvent(from, to, overrides = {}) {
  return { id: `${from}-${to}`, from, to, source: 'tap', localDay: '2027-01-01', ...overrides };
}

test('merges the taps of one day', () => {
  const events = [buildEvent(12, 13), buildEvent(13, 14), buildEvent(14, 15)];

  expect(summarizeHistory(events)).toMatchObject([{ from: 12, to: 15 }]);
});

test('lists days separately, newest first', () => {
  const events = [buildEvent(12, 13), buildEvent(13, 14, { localDay: '2027-01-02' })];

  expect(summarizeHistory(events)).toMatchObject([{ to: 14 }, { to: 13 }]);
});

test('keeps a typed number apart from taps', () => {
  const events = [buildEvent(0, 40, { source: 'set' }), buildEvent(40, 41)];

  expect(summarizeHistory(events)).toMatchObject([{ source: 'tap' }, { source: 'set' }]);
});

test('omits a tap that was taken back', () => {
  expect(summarizeHistory([buildEvent(12, 13), buildEvent(13, 12)])).toEqual([]);
});
