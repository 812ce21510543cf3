import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import sharp, { type OverlayOptions } from 'sharp';
import { PREVIEW_SIZE, TILE_POSITIONS, TILE_SIZE } from './layout.ts';
import { renderText } from './render-text.ts';

const MARGIN = 64;
const ICON_SIZE = 60;
const TEXT_WIDTH = 560;
const CAPTION_GAP = 32;
const TITLE_BLOCK_CENTER = 360;
const ICON_PATH = fileURLToPath(new URL('../../pages/icon.svg', import.meta.url));

export interface PreviewContent {
  appName: string;
  title: string;
  caption: string;
  /** `color` fills the tile of a series without a cover. */
  tiles: { cover: Buffer | null; color: string }[];
}

const eta = new Eta({ views: import.meta.dirname, cache: true });

/** The SVG renderer cannot decode the WebP of the cover cache. */
async function createCoverDataUrl(cover: Buffer): Promise<string> {
  const jpeg = await sharp(cover).resize(TILE_SIZE).jpeg({ quality: 92 }).toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

async function renderBackground({ tiles }: PreviewContent): Promise<Buffer> {
  const positionedTiles = await Promise.all(
    TILE_POSITIONS.map(async (position, index) => {
      // A short list repeats, dimmed, to fill the remaining positions.
      const { cover, color } = tiles[index % tiles.length] ?? { cover: null, color: '#242128' };
      const imageUrl = cover && (await createCoverDataUrl(cover));
      return { ...position, color, imageUrl, isRepeated: index >= tiles.length };
    }),
  );
  const data = { ...PREVIEW_SIZE, tileSize: TILE_SIZE, tiles: positionedTiles };
  return Buffer.from(eta.render('background', data));
}

async function renderBrandLayers({ appName }: PreviewContent): Promise<OverlayOptions[]> {
  const icon = await sharp(ICON_PATH).resize(ICON_SIZE).png().toBuffer();
  const layers: OverlayOptions[] = [{ input: icon, left: MARGIN - 4, top: MARGIN - 12 }];
  const name = await renderText(appName, {
    font: 'body',
    fontSizes: [26],
    color: '#F6F1EA',
    maxWidth: TEXT_WIDTH,
    maxHeight: ICON_SIZE,
  });
  if (name) layers.push({ input: name.input, left: MARGIN + ICON_SIZE + 12, top: MARGIN + 8 });
  return layers;
}

async function renderTitleLayers(content: PreviewContent): Promise<OverlayOptions[]> {
  const title = await renderText(content.title, {
    font: 'display',
    fontSizes: [68, 56, 46, 38],
    color: '#F6F1EA',
    maxWidth: TEXT_WIDTH,
    maxHeight: 280,
  });
  const caption = await renderText(content.caption, {
    font: 'body',
    fontSizes: [30, 24],
    color: '#FF8A73',
    maxWidth: TEXT_WIDTH,
    maxHeight: 80,
  });
  const captionOffset = (title?.height ?? 0) + CAPTION_GAP;
  const top = TITLE_BLOCK_CENTER - Math.round((captionOffset + (caption?.height ?? 0)) / 2);
  const layers: OverlayOptions[] = [];
  if (title) layers.push({ input: title.input, left: MARGIN, top });
  if (caption) layers.push({ input: caption.input, left: MARGIN, top: top + captionOffset });
  return layers;
}

/** The Open Graph image of a list, as JPEG. */
export async function renderPreview(content: PreviewContent): Promise<Buffer> {
  const layers = [...(await renderBrandLayers(content)), ...(await renderTitleLayers(content))];
  return sharp(await renderBackground(content))
    .composite(layers)
    .jpeg({ quality: 86, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
