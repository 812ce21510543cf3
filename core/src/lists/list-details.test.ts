import { expect, test } from 'vitest';
import { parseListDetails, pickChangedDetails } from './list-details.ts';

test.each([
  ['a blank name', { name: ' \n ', description: '' }, { name: 'empty' }],
  ['a name of 61 characters', { name: 'a'.repeat(61), description: '' }, { name: 'too_long' }],
  [
    'a description of 301 characters',
    { name: 'A', description: 'a'.repeat(301) },
    { description: 'too_long' },
  ],
])('refuses %s', (_, input, expectedErrors) => {
  expect(parseListDetails(input).errors).toEqual(expectedErrors);
});

test('counts an emoji or a Korean syllable as one character', () => {
  const input = { name: '👨‍👩‍👧'.repeat(60), description: '한'.repeat(300) };

  expect(parseListDetails(input)).toEqual({ details: input, errors: {} });
});

test('puts a pasted name on one line', () => {
  const { details } = parseListDetails({ name: ' Summer\npicks ', description: 'One\nTwo ' });

  expect(details).toEqual({ name: 'Summer picks', description: 'One\nTwo' });
});

test('picks only the changed field', () => {
  const before = { name: 'Picks', description: 'Old' };

  expect(pickChangedDetails(before, { ...before, description: '' })).toEqual({ description: '' });
});
