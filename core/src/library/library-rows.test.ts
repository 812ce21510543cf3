import { expect, test } from 'vitest';
import { applyActions } from '../../../test/support/library.ts';
import { addEntries } from '../../../test/support/phone.ts';
import { removeEntry } from './actions/entries.ts';
import {
  countRowsByGenre,
  countRowsByStatus,
  filterRowsByGenres,
  listLibraryRows,
  sortRows,
} from './library-rows.ts';

const SERIES_BY_ID = new Map([
  ['1', { titles: ['zebra Road'], aliases: [], genres: ['Action', 'Drama'] }],
  ['2', { titles: ['Éclair'], aliases: [], genres: ['Drama'] }],
  ['3', { titles: ['Fable'], aliases: [], genres: ['Action'] }],
]);

const state = await applyActions(
  addEntries([
    { seriesId: '1', rating: 5, addedAt: 2, updatedAt: 1 },
    { seriesId: '2', addedAt: 3, updatedAt: 2, status: 'plan' },
    { seriesId: '3', rating: 3.5, addedAt: 1, updatedAt: 4 },
    { seriesId: '4', addedAt: 4, updatedAt: 3 },
    { seriesId: '5' },
  ]),
  removeEntry('5'),
);
const rows = listLibraryRows(state, SERIES_BY_ID);
const listIds = (someRows) => someRows.map(({ entry }) => entry.id);

test('sorts by title ignoring case and accents, with a missing series last', () => {
  expect(listIds(sortRows(rows, 'title'))).toEqual(['2', '3', '1', '4']);
});

test('sorts by rating with unrated entries last', () => {
  expect(listIds(sortRows(rows, 'rating'))).toEqual(['1', '3', '2', '4']);
});

test('sorts by last update', () => {
  expect(listIds(sortRows(rows, 'updated'))).toEqual(['3', '4', '2', '1']);
});

test('sorts by date added', () => {
  expect(listIds(sortRows(rows, 'added'))).toEqual(['4', '2', '1', '3']);
});

test('the genre filter requires every selected genre', () => {
  expect(listIds(filterRowsByGenres(rows, ['Action', 'Drama']))).toEqual(['1']);
});

test('counts each status, without removed entries', () => {
  expect(countRowsByStatus(rows)).toEqual({
    reading: 3,
    on_hold: 0,
    plan: 1,
    completed: 0,
    dropped: 0,
  });
});

test('counts each genre', () => {
  expect(Object.fromEntries(countRowsByGenre(rows))).toEqual({ Action: 2, Drama: 2 });
});
