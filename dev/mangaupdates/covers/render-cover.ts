import { sanitizeText, truncateText } from '@tracker/core/text';
import sharp from 'sharp';
import { createRandom } from '../random.ts';
import { COVER_STYLES } from './styles.ts';
import { defineGradients, fillPath, HEIGHT, traceRectangle, WIDTH } from './svg.ts';
import { drawCredit, drawTitle } from './typography.ts';

/** Gives the sample's most popular series distinct scenes and palettes. */
const SEED = 16_461;
const MAX_TITLE_LENGTH = 130;
const SCRIM_TOP = 580;
const DISAMBIGUATION_SUFFIX = /(?<=\S) \([^()]*\)$/;
// Pango fails on text that draws nothing.
const VISIBLE_CHARACTER = /[\p{L}\p{N}\p{P}\p{S}]/u;

interface CoverSubject {
  title: string;
  genres?: string[];
  authors?: string[];
}

/** Renders a JPEG. The genres select the style, and the title seeds every other choice. */
export async function renderCover({ title, genres = [], authors = [] }: CoverSubject) {
  const random = createRandom(`${SEED} ${title}`);
  const genreList = genres.toSorted().join();
  const style =
    COVER_STYLES.find(({ genrePattern }) => genrePattern.test(genreList)) ??
    random.pickItem(COVER_STYLES);
  const palette = random.pickItem(style.palettes);
  const typeface = random.pickItem(style.typefaces);
  const drawScene = random.pickItem(style.scenes);
  const sceneTransform = random.getBoolean() ? `matrix(-1 0 0 1 ${WIDTH} 0)` : 'scale(1)';
  const printedTitle = truncateText(
    sanitizeText(title).replace(DISAMBIGUATION_SUFFIX, ''),
    MAX_TITLE_LENGTH,
  );

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <defs>${defineGradients(palette)}</defs>
    ${fillPath(traceRectangle(0, 0, WIDTH, HEIGHT), 'url(#sky)')}
    <g transform="${sceneTransform}">${drawScene({ random, palette }).join('')}</g>
    ${fillPath(traceRectangle(0, SCRIM_TOP, WIDTH, HEIGHT - SCRIM_TOP), 'url(#scrim)')}
    ${VISIBLE_CHARACTER.test(printedTitle) ? await drawTitle(printedTitle, typeface) : ''}
    ${VISIBLE_CHARACTER.test(authors[0] ?? '') ? await drawCredit(authors) : ''}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92, chromaSubsampling: '4:4:4' }).toBuffer();
}
