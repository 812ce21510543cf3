import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { generateRecoveryCode, parseRecoveryCode } from './recovery-code.ts';

const CODE = '01AB23CD45EF67GH89JKMNP1';

test('a generated code is canonical', () => {
  const code = generateRecoveryCode(randomBytes);

  expect(parseRecoveryCode(code)).toBe(code);
});

test('random bytes map evenly to 32 characters', () => {
  const characters = Array.from({ length: 256 }, (_, byte) =>
    generateRecoveryCode((byteCount) => new Uint8Array(byteCount).fill(byte)).charAt(0),
  );

  const groups = Map.groupBy(characters, (character) => character);

  expect([...groups.values()].map(({ length }) => length)).toEqual(Array(32).fill(8));
});

test.each([
  ['lower case', CODE.toLowerCase()],
  ['spaces and line breaks', ' 01AB 23CD\u00a045EF\n67GH 89JK MNP1 '],
  ['hyphens and typographic dashes', '01AB-23CD–45EF—67GH‑89JK−MNP1'],
  ['letters that resemble digits', 'OlAB23CD45EF67GH89JKMNPI'],
  ['full-width characters', '０１ＡＢ23CD45EF67GH89JKMNP1'],
])('parsing accepts %s', (_, text) => {
  expect(parseRecoveryCode(text)).toBe(CODE);
});

test.each(['', CODE.slice(1), `${CODE}0`, `U${CODE.slice(1)}`])('parsing refuses "%s"', (text) => {
  expect(parseRecoveryCode(text)).toBeNull();
});
