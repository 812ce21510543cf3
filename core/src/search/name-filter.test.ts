import { expect, test } from 'vitest';
import { createNameFilter } from './name-filter.ts';

const NAME_LISTS = [['Crimson Ledger', 'Red Account Book'], ['Lodger of the Moon'], ['Who?!']];

function filterTitles(queryText: string): string[] {
  return createNameFilter()(NAME_LISTS, queryText, (names) => names).map(([title]) => title);
}

test('keeps every item for a blank query', () => {
  expect(filterTitles('  ')).toHaveLength(NAME_LISTS.length);
});

test('matches any name of an item', () => {
  expect(filterTitles('book acc')).toEqual(['Crimson Ledger']);
});

test('matches one letter at the start of a word', () => {
  expect(filterTitles('m')).toEqual(['Lodger of the Moon']);
});

test('leaves out near matches when a name matches literally', () => {
  expect(filterTitles('ledger')).toEqual(['Crimson Ledger']);
});

test('allows a typo when no name matches literally', () => {
  expect(filterTitles('ladger')).toEqual(['Crimson Ledger', 'Lodger of the Moon']);
});

test('treats a query of punctuation as text', () => {
  expect(filterTitles('?!')).toEqual(['Who?!']);
});
