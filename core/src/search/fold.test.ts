import { expect, test } from 'vitest';
import { createNameKey, foldName } from './fold.ts';

test.each([
  ['The S-Class Hunter!', 'the s class hunter'],
  ['Duke’s Maid', 'dukes maid'],
  ["Duke's Maid", 'dukes maid'],
  ['Duke´s Maid', 'dukes maid'],
  ['La Bête du Cœur', 'la bete du coeur'],
  ['Đường Tới Tháp', 'duong toi thap'],
  ['Straße', 'strasse'],
  ['Yalnız İblis', 'yalniz iblis'],
  ['ＴＯＷＥＲ ２', 'tower 2'],
  ['탑을 오르는 자', '탑을 오르는 자'],
  ['レベルアップ', 'レベルアップ'],
  ['100%_"\0', '100'],
  ['Love ❤️ Ledger', 'love ledger'],
])('folds %j to %j', (name, expected) => {
  expect(foldName(name)).toBe(expected);
});

test('gives composed and decomposed Korean the same key', () => {
  expect(createNameKey('탑을 오르는 자'.normalize('NFD'))).toBe('탑을오르는자');
});
