import { COVER_WIDTHS, type CoverSize } from '@tracker/core/catalogue/cover-sizes';
import sharp from 'sharp';

const MAX_INPUT_PIXELS = 12_000_000;
const HEIGHT_TO_WIDTH_RATIO = 3 / 2;

// Each image is processed once, so libvips' operation cache would only hold memory.
sharp.cache(false);
// With MALLOC_ARENA_MAX set, the default is a thread and its buffers for each core.
sharp.concurrency(1);

/** Encodes `original` as WebP, cropped to the 2:3 box of `size` and never enlarged. */
export function resizeCover(original: Buffer, size: CoverSize): Promise<Buffer> {
  const width = COVER_WIDTHS[size];
  return sharp(original, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
    .resize(width, width * HEIGHT_TO_WIDTH_RATIO, { withoutEnlargement: true })
    .webp({ quality: 82, effort: 2 })
    .toBuffer();
}
