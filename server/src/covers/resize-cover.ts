import { COVER_WIDTHS, type CoverSize } from '@tracker/core/catalogue/cover-sizes';
import sharp from 'sharp';

const MAX_INPUT_PIXELS = 12_000_000;
const HEIGHT_TO_WIDTH_RATIO = 3 / 2;

// Each image is processed once, so libvips' operation cache would only hold memory.
sharp.cache(false);

export type CoverImages = Record<CoverSize, Buffer>;

/** Encodes `original` as WebP in every size, cropped to 2:3 and never enlarged. */
export async function resizeCover(original: Buffer): Promise<CoverImages> {
  const encodeAtWidth = (width: number) =>
    sharp(original, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
      .resize(width, width * HEIGHT_TO_WIDTH_RATIO, { withoutEnlargement: true })
      .webp({ quality: 82, effort: 1 })
      .toBuffer();
  return {
    small: await encodeAtWidth(COVER_WIDTHS.small),
    medium: await encodeAtWidth(COVER_WIDTHS.medium),
    large: await encodeAtWidth(COVER_WIDTHS.large),
  };
}
