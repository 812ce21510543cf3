import { expect, test } from 'vitest';
import { estimateClockOffset } from './stamps.ts';

test.each([
  ['an accurate clock', 0, 9_900, 10_100, 0],
  ['a clock that is behind', 0, 900, 1_000, 9_000],
  ['a clock that is ahead', 0, 20_000, 20_100, -10_000],
  ['a response that is read an hour late', 500, 9_400, 3_609_400, 500],
  ['a clock that is set back during the request', 0, 9_900, 1_000, 9_000],
])('estimates the offset for %s', (_, previousOffset, sendTime, receiveTime, expected) => {
  const timing = { sendTime, serverTime: 10_000, receiveTime };

  expect(estimateClockOffset(previousOffset, timing)).toBe(expected);
});
