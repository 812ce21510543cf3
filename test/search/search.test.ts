import { searchDevice } from '@tracker/app/src/data/search/search-device.ts';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openTestPhone } from '../support/phone.ts';
import { createReader } from '../support/reader.ts';
import { insertSeries } from '../support/series.ts';
import { startTestStack } from '../support/stack.ts';

const SEEDS = [
  {
    title: 'Crimson Ledger',
    aliases: [
      'The Red Account Book',
      '붉은 장부의 주인',
      '緋紅帳簿的主人',
      'Le Grand Livre Écarlate',
    ],
  },
  { title: 'The Duchess’s Quiet Garden', aliases: ['Der große Garten'] },
  { title: "I'm an S-Class Baker" },
  { title: 'Moonwell', sourceFollowers: 5 },
  { title: 'Moonwell Academy', sourceFollowers: 90_000 },
  { title: 'Paper Crown', sourceFollowers: 300, sourceRating: 7 },
  { title: 'Paper Tiger', sourceFollowers: 300, sourceRating: 9 },
  { title: 'Paper Moon', sourceFollowers: 800, sourceRating: 6 },
  { title: '100% "Pure" Under_Score' },
  { title: 'Cafe\u0301 😀 Oﬃce Hours' },
  { title: 'The Glass', sourceFollowers: 1 },
  { title: 'White Glasses' },
  { title: 'X+' },
  { title: 'Bloom', sourceFollowers: 9_000 },
  { title: 'Bloom+', sourceFollowers: 10 },
  // More names than a database reads for one query; the last is the most followed.
  ...Array.from({ length: 1_300 }, (_, index) => ({
    title: `Villainess Diary ${index}`,
    aliases: [`Villainess Journal ${index}`],
    sourceFollowers: index + 1,
  })),
  { title: 'Villainess', sourceFollowers: 0 },
];

let stack, reader, phone;

beforeAll(async () => {
  stack = await startTestStack();
  reader = await createReader(stack);
  phone = await openTestPhone(stack);
  await phone.catalogue.saveSeries(await insertSeries(stack, SEEDS));
});
afterAll(() => stack.close());

async function searchServer(q: string) {
  const response = await reader.sendRequest('GET', `/v1/search?${new URLSearchParams({ q })}`);
  expect(response.statusCode).toBe(200);
  return response.json().results;
}

describe.each([
  ['the server', searchServer],
  ['the device', (queryText: string) => searchDevice(phone.catalogue, queryText)],
])('on %s', (_, runSearch) => {
  async function searchTitles(queryText: string) {
    return (await runSearch(queryText)).map(({ series }) => series.titles[0]);
  }

  /** The first result's matched name, with its highlights in brackets. */
  async function formatFirstMatch(queryText: string) {
    const [{ matched, ranges }] = await runSearch(queryText);
    return ranges.reduceRight(
      (text, [start, end]) =>
        `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`,
      matched,
    );
  }

  test.each([
    ['a title', 'CRIMSON ledger', '[Crimson Ledger]'],
    ['an alias', 'the red account book', '[The Red Account Book]'],
    ['a half-typed name', 'red acco', 'The [Red Acco]unt Book'],
    ['two letters', 'cr', '[Cr]imson Ledger'],
    ['the end of a word', 'mson', 'Cri[mson] Ledger'],
    ['two words in any order', 'book red', 'The [Red] Account [Book]'],
    ['a straight apostrophe for a curly one', "duchess's q", 'The [Duchess’s Q]uiet Garden'],
    ['a curly apostrophe for a straight one', 'i’m an s', "[I'm an S]-Class Baker"],
    ['a missing apostrophe', 'im an s class', "[I'm an S-Class] Baker"],
    ['a name without its accents', 'livre ecarlate', 'Le Grand [Livre Écarlate]'],
    ['Korean without spaces', '붉은장부의', '[붉은 장부의] 주인'],
    ['one Korean syllable', '붉', '[붉]은 장부의 주인'],
    ['a Korean syllable that is still being composed', '붉은 장ㅂ', '[붉은 장부]의 주인'],
    ['part of a Chinese name', '帳簿', '緋紅[帳簿]的主人'],
    ['initials', 'tdqg', '[T]he [D]uchess’s [Q]uiet [G]arden'],
    ['initials without the article', 'dqg', 'The [D]uchess’s [Q]uiet [G]arden'],
    ['initials that count a hyphenated word once', 'iasb', "[I]'m [a]n [S]-Class [B]aker"],
    ['a typo in one word of a name', 'legder', 'Crimson [Ledger]'],
    ['a typo in a half-typed name', 'red acount bo', 'The [Red Account Bo]ok'],
    ['two typos', 'crimsen ledgor', '[Crimson Ledger]'],
    ['an extra word', 'crimson ledger manhwa', '[Crimson Ledger]'],
    ['text after a letter that folds to two', 'grosse gar', 'Der [große Gar]ten'],
    ['a letter with a combining accent', 'cafe', '[Cafe\u0301] 😀 Oﬃce Hours'],
    ['text after an emoji and a ligature', 'hours', 'Cafe\u0301 😀 Oﬃce [Hours]'],
    ['a name with wildcards and quotes', '100% "pure" under_', '[100% "Pure" Under]_Score'],
    ['a name of one letter and a symbol', 'x+', '[X]+'],
    ['a query with NUL', 'crimson\0ledger', '[Crimson Ledger]'],
  ])('finds and highlights %s', async (_, queryText, expected) => {
    expect(await formatFirstMatch(queryText)).toBe(expected);
  });

  test.each(['Moonwell', 'Paper Crown', 'Crimson Ledger'])(
    'finds %s with any one typo',
    async (title) => {
      for (let index = 0; index < title.length - 1; index++) {
        const [prefix, suffix] = [title.slice(0, index), title.slice(index + 2)];
        const [first, second] = title.slice(index);
        for (const typo of [second, `x${second}`, `x${first}${second}`, second + first]) {
          const queryText = prefix + typo + suffix;
          expect(await searchTitles(queryText), queryText).toContain(title);
        }
      }
    },
  );

  test('puts a whole name before a more followed prefix match', async () => {
    expect(await searchTitles('moonwell')).toEqual(['Moonwell', 'Moonwell Academy']);
  });

  test('puts a whole name with a typo before a match that begins inside a word', async () => {
    expect(await searchTitles('te glass')).toEqual(['The Glass', 'White Glasses']);
  });

  test('tells apart names that differ only in punctuation', async () => {
    expect(await searchTitles('bloom+')).toEqual(['Bloom+', 'Bloom']);
  });

  test('orders equal matches by followers, then rating', async () => {
    expect(await searchTitles('paper')).toEqual(['Paper Moon', 'Paper Tiger', 'Paper Crown']);
  });

  test('returns the 20 most followed matches of a broad query', async () => {
    const expected = Array.from({ length: 20 }, (_, index) => `Villainess Diary ${1_299 - index}`);

    expect(await searchTitles('vi')).toEqual(expected);
  });

  test('finds an unfollowed whole name among the matches of a broad query', async () => {
    expect((await searchTitles('villainess'))[0]).toBe('Villainess');
  });

  test.each(['', 'c', '%%', '__', "''", '\\\\', '\0\0', "' or 1=1 --", 'zzzzzz', 'A𠀀'])(
    'finds nothing for %j',
    async (queryText) => {
      expect(await runSearch(queryText)).toEqual([]);
    },
  );
});

test('the server and the device agree on arbitrary text', async () => {
  const units = fc.oneof(
    fc.constantFrom(...` '"\\%_&|!:*\0𐐀𠮷z`, '\ud800'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', 'paper '),
      fc.string({ unit: units }),
      async (prefix, suffix) => {
        const queryText = prefix + suffix;
        expect(await searchDevice(phone.catalogue, queryText)).toEqual(
          await searchServer(queryText),
        );
      },
    ),
    { seed: 4, numRuns: 200 },
  );
});
