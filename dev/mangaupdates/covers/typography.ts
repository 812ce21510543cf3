import { createRequire } from 'node:module';
import sharp from 'sharp';
import { encodeEntities } from '../records.ts';
import { CENTER_X, fillPath, traceRectangle } from './svg.ts';

const TITLE_BOX = { centerY: 758, width: 520, height: 176 };
const CREDIT_BOX = { centerY: 874, width: 420, height: 14 };
const LONG_TITLE_LENGTH = 60;
const TARGET_LINE_LENGTH = 10;
/** A line's font size is this divided by its length, so that lines have similar widths. */
const LINE_SIZE_BUDGET = 820;
const MAX_FONT_SIZE = 118;
const CONNECTOR_FONT_SIZE = 40;
const CONNECTOR_LINE = /^((the|of|a|an|in|at|to|my|from|for) ?)+$/i;

export interface Typeface {
  font: string;
  file: string;
  isUpperCase: boolean;
  lineHeight: number;
  rotation: number;
}

export const TYPEFACES = {
  poster: {
    font: 'Dela Gothic One',
    file: 'dela-gothic-one/400Regular/DelaGothicOne_400Regular.ttf',
    isUpperCase: true,
    lineHeight: 0.68,
    rotation: 0,
  },
  slanted: {
    font: 'Figtree Black Italic',
    file: 'figtree/900Black_Italic/Figtree_900Black_Italic.ttf',
    isUpperCase: true,
    lineHeight: 0.76,
    rotation: -5,
  },
  engraved: {
    font: 'Cinzel Black',
    file: 'cinzel/900Black/Cinzel_900Black.ttf',
    isUpperCase: false,
    lineHeight: 0.72,
    rotation: 0,
  },
  elegant: {
    font: 'Playfair Display Bold Italic',
    file: 'playfair-display/700Bold_Italic/PlayfairDisplay_700Bold_Italic.ttf',
    isUpperCase: false,
    lineHeight: 0.76,
    rotation: 0,
  },
} satisfies Record<string, Typeface>;

const CREDIT_FONT = { font: 'Figtree Bold', file: 'figtree/700Bold/Figtree_700Bold.ttf' };

/** Splits `title` into lines of similar length. */
function wrapTitle(title: string): string[] {
  const maxLineCount = title.length > LONG_TITLE_LENGTH ? 4 : 3;
  const lineCount = Math.min(Math.ceil(title.length / TARGET_LINE_LENGTH), maxLineCount);
  const wordsByLine = Map.groupBy(title.matchAll(/\S+/g), (word) =>
    Math.floor(((word.index + word[0].length / 2) / title.length) * lineCount),
  );
  return Array.from(wordsByLine.values(), (words) => words.join(' '));
}

function getFontSize(line: string): number {
  if (CONNECTOR_LINE.test(line)) return CONNECTOR_FONT_SIZE;
  return Math.min(Math.ceil(LINE_SIZE_BUDGET / line.length), MAX_FONT_SIZE);
}

/** SVG text cannot load a font file, so Pango renders `markup` to a mask that fits in `box`. */
async function drawText(
  markup: string,
  { font, file }: Pick<Typeface, 'font' | 'file'>,
  box: typeof TITLE_BOX,
): Promise<string> {
  const fontfile = createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}`);
  const { data, info } = await sharp({ text: { text: markup, font, fontfile, align: 'centre' } })
    .png({ compressionLevel: 1 })
    .toBuffer({ resolveWithObject: true });
  const scale = Math.min(box.width / info.width, box.height / info.height, 1.1);
  const width = info.width * scale;
  const height = info.height * scale;
  const x = CENTER_X - width / 2;
  const y = box.centerY - height / 2;
  const maskId = `text-${box.centerY}`;
  return `<mask id="${maskId}"><image x="${x}" y="${y}" width="${width}" height="${height}"
      href="data:image/png;base64,${data.toString('base64')}"/></mask>
    <g mask="url(#${maskId})">${fillPath(traceRectangle(x, y, width, height), 'url(#title)')}</g>`;
}

export async function drawTitle(title: string, typeface: Typeface): Promise<string> {
  const lines = wrapTitle(typeface.isUpperCase ? title.toUpperCase() : title).map(
    (line) =>
      `<span size="${getFontSize(line)}pt" line_height="${typeface.lineHeight}">${encodeEntities(line)}</span>`,
  );
  const text = await drawText(lines.join('\n'), typeface, TITLE_BOX);
  return `<g transform="rotate(${typeface.rotation} ${CENTER_X} ${TITLE_BOX.centerY})">${text}</g>`;
}

export function drawCredit(authors: readonly string[]): Promise<string> {
  const names = encodeEntities(authors.slice(0, 2).join('  ·  ').toUpperCase());
  return drawText(
    `<span size="18pt" letter_spacing="3000">${names}</span>`,
    CREDIT_FONT,
    CREDIT_BOX,
  );
}
