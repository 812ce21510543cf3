import { expect, test } from 'vitest';
import { findOfficialLinks } from './official-links.ts';

const ORIGINAL = 'https://comic.naver.com/webtoon/list?titleId=1';
const ENGLISH = 'https://tapas.io/series/crimson-ledger';
const FRENCH = 'https://www.webtoons.com/fr/fantasy/crimson-ledger/list?title_no=1';
const OTHER = 'https://page.kakao.com/content/2';

test('returns the English and the French edition', () => {
  const description = `[Original Webtoon](${ORIGINAL})\n\n**Official Translations:**\n[French](${FRENCH}), [English](${ENGLISH})`;

  expect(findOfficialLinks(description)).toEqual({ officialUrl: ENGLISH, officialUrlFr: FRENCH });
});

test('infers the language of a link that is labelled by platform', () => {
  const description = `**Official Translations:**\n[Webtoon](${FRENCH}), [Tapas](${ENGLISH})`;

  expect(findOfficialLinks(description)).toEqual({ officialUrl: ENGLISH, officialUrlFr: FRENCH });
});

test.each([
  ['a novel label', `[Original Novel](${OTHER})\n[Original Webtoon](${ORIGINAL})`],
  ['a novel heading', `**Original Novel:**\n[Kakao](${OTHER})\n\n[Original Webtoon](${ORIGINAL})`],
  [
    'a novel caption',
    `Original Webnovel: [Kakao](${OTHER})\nOriginal Webtoon: [Naver](${ORIGINAL})`,
  ],
  ['an adult label', `**Original Webtoon:** [R19](${OTHER}), [R15](${ORIGINAL})`],
  [
    'an adult caption',
    `**Original Webtoon:**\nR19: [A](${OTHER}), [B](${OTHER})\nR15: [C](${ORIGINAL})`,
  ],
  ['an adult heading', `**Original Webtoon:**\nR19:\n[A](${OTHER})\nR15:\n[B](${ORIGINAL})`],
  ['an adult note', `Original Webtoon: [A](${OTHER}) (19+), [B](${ORIGINAL})`],
  [
    'another language',
    `[Original Webtoon](${ORIGINAL})\nOfficial Translations: [Thai](${ENGLISH})`,
  ],
  ['a mention in the synopsis', `Sequel to [Crimson Ledger](${ENGLISH}).\n[Original](${ORIGINAL})`],
])('skips a link with %s', (_, description) => {
  expect(findOfficialLinks(description).officialUrl).toBe(ORIGINAL);
});

test.each([
  'https://scans.example/crimson-ledger',
  'https://tapas.io.example/series/1',
  'https://nottapas.io/series/1',
  'https://tapas.io@scans.example/series/1',
  'javascript:alert(1)',
  'https://series.naver.com/novel/detail.series?productNo=1',
  'https://www.webnovel.com/book/1',
  'https://tapas.io/series/crimson-ledger-mature/info',
])('rejects %s', (url) => {
  expect(findOfficialLinks(`[English](${url})`).officialUrl).toBeNull();
});

test.each([
  'https://www.webnovel.com/comic/1',
  'https://tapas.io/series/trapped-in-my-own-novel/info',
  'https://tapas.io/series/ledger-(remake)/info',
])('accepts %s', (url) => {
  expect(findOfficialLinks(`[English](${url})`).officialUrl).toBe(url);
});

test('upgrades a link to HTTPS', () => {
  expect(findOfficialLinks('[English](http://tapas.io/a)').officialUrl).toBe('https://tapas.io/a');
});
