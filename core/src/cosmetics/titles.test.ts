import { expect, test } from 'vitest';
import { findRarestTitle, TITLES } from './titles.ts';

test('the rarest title is that of the highest tier, whatever its threshold', () => {
  const titles = TITLES.filter(({ id }) =>
    ['tower-climber', 'boss-slayer', 'inventory-full'].includes(id),
  );

  expect(findRarestTitle(titles).id).toBe('boss-slayer');
});
