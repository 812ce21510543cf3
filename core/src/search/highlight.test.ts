import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createNameKey } from './fold.ts';
import { convertKeyRanges, splitHighlightedText } from './highlight.ts';

test('a converted range covers the characters that fold to the key range', async () => {
  const graphemes = [...'aZ é’-ßİﬁ㈱탑ㄱㅏ𠮷😀', 'e\u0301', 'ｶﾞ', '탑'.normalize('NFD')];
  const names = fc.string({ unit: fc.constantFrom(...graphemes), minLength: 1 });

  await fc.assert(
    fc.property(names, fc.nat(), fc.nat(), (name, startSeed, lengthSeed) => {
      const key = createNameKey(name);
      fc.pre(key !== '');
      const keyStart = startSeed % key.length;
      const keyEnd = keyStart + 1 + (lengthSeed % (key.length - keyStart));

      const [[start, end]] = convertKeyRanges(name, [[keyStart, keyEnd]]);

      expect(createNameKey(name.slice(0, start)).length).toBeLessThanOrEqual(keyStart);
      expect(createNameKey(name.slice(0, end)).length).toBeGreaterThanOrEqual(keyEnd);
      expect(name.slice(start, end).isWellFormed()).toBe(true);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('merges ranges that fall on one written character', () => {
  expect(
    convertKeyRanges('aßb', [
      [2, 4],
      [0, 2],
    ]),
  ).toEqual([[0, 3]]);
});

test('splits a name into plain and highlighted segments', () => {
  expect(
    splitHighlightedText('Red Account Book', [
      [0, 3],
      [12, 14],
    ]),
  ).toEqual([
    { text: 'Red', isHighlighted: true },
    { text: ' Account ', isHighlighted: false },
    { text: 'Bo', isHighlighted: true },
    { text: 'ok', isHighlighted: false },
  ]);
});
