import sharp from 'sharp';
import { expect, test } from 'vitest';
import { renderText } from './render-text.ts';

const STYLE = {
  font: 'display',
  fontSizes: [40, 20],
  color: '#FFFFFF',
  maxWidth: 560,
  maxHeight: 100,
};

async function measureText(text) {
  return sharp((await renderText(text, STYLE)).input).metadata();
}

test.each(['<b>Hi</b>', '&#72;&#105;'])('draws the markup %s literally', async (markup) => {
  const interpretedWidth = (await measureText('Hi')).width;

  expect((await measureText(markup)).width).toBeGreaterThan(3 * interpretedWidth);
});

test('draws unbalanced markup and control characters without an error', async () => {
  expect(await renderText('</span>\u0001 & <\uffff', STYLE)).not.toBeNull();
});

test.each([
  ['one long word', 'W'.repeat(60)],
  ['Korean', '웹툰'.repeat(30)],
  ['emoji', '👨‍👩‍👧'.repeat(60)],
  ['stacked accents', `a${'\u0301'.repeat(200)}`],
])('keeps %s within the bounds', async (_, text) => {
  const { width, height } = await measureText(text);

  expect(width).toBeLessThanOrEqual(STYLE.maxWidth);
  expect(height).toBeLessThanOrEqual(STYLE.maxHeight);
});

test.each(['', ' ', '\u200b'])('returns null for the invisible text %j', async (text) => {
  expect(await renderText(text, STYLE)).toBeNull();
});
