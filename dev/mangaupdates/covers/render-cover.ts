import { getPlaceholderStyle } from '@tracker/core/catalogue/placeholder';
import sharp from 'sharp';

export function renderCover({ title }: { title: string }): Promise<Buffer> {
  const background = getPlaceholderStyle(title).color;
  return sharp({ create: { width: 600, height: 900, channels: 3, background } })
    .jpeg()
    .toBuffer();
}
