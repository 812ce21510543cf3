import sharp from 'sharp';
import { expect, test } from 'vitest';
import { renderCover } from './render-cover.ts';

test('renders the same bytes for the same series', async () => {
  const subject = { title: 'Crimson Ledger', genres: ['Action'], authors: ['Han Sora'] };

  const [first, second] = await Promise.all([renderCover(subject), renderCover(subject)]);

  expect(first.equals(second)).toBe(true);
});

test.each([
  ['markup', '<b>Salt</b> & "Iron"'],
  ['Korean', '새벽까지 백 층'],
  ['an emoji', '🌙'],
  ['no text', ''],
  ['only invisible characters', '\u200b\u0001'],
  ['a control character', 'Salt\u0000\u0001Iron'],
  ['one long word', 'W'.repeat(300)],
])('renders a title with %s', async (_, title) => {
  const metadata = await sharp(await renderCover({ title })).metadata();

  expect(metadata).toMatchObject({ format: 'jpeg', width: 600, height: 900 });
});
