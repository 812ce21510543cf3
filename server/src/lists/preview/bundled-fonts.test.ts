import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

const RENDER_SCRIPT = `
  import { renderText } from './render-text.ts';
  const style = { font: 'display', fontSizes: [96], color: '#FFFFFF', maxWidth: 900, maxHeight: 200 };
  process.stdout.write((await renderText(process.argv[1], style)).input);
`;

/** The size of `text`, drawn by a process that sees no system font. */
async function measureText(text) {
  const directory = await mkdtemp(path.join(tmpdir(), 'tracker-fonts-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const configPath = path.join(directory, 'fonts.conf');
  await writeFile(configPath, `<fontconfig><cachedir>${directory}</cachedir></fontconfig>`);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', RENDER_SCRIPT, text],
    {
      cwd: import.meta.dirname,
      env: { ...process.env, FONTCONFIG_FILE: configPath },
      encoding: 'buffer',
    },
  );
  const { width, height } = await sharp(stdout).metadata();
  return { width, height };
}

// Pango draws a missing glyph as a box whose size depends only on the length of its code point.
test.each([
  ['é', '\u{E000}'],
  ['웹', '\u{E000}'],
  ['🔥', '\u{10FFFD}'],
])('draws %s without system fonts', async (character, missingCharacter) => {
  expect(await measureText(character)).not.toEqual(await measureText(missingCharacter));
});
