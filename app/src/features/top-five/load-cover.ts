import { getSizedCoverUrl } from '@tracker/core/catalogue/cover-sizes';
import { Image, type ImageRef } from 'expo-image';
import type { CoverSource } from '../../ui/Cover.tsx';

export const COVER_TIMEOUT_MS = 6_000;
// Profile draws the medium size, so that one is in the cache when the device is offline.
const PREFERRED_SIZES = ['large', 'medium'] as const;

/** The best copy of the cover that decodes within `COVER_TIMEOUT_MS`, or null. */
export async function loadCover({
  coverUrl,
  sourceCoverUrl,
}: Omit<CoverSource, 'title'>): Promise<ImageRef | null> {
  const timeout = new Promise<null>((resolve) => setTimeout(resolve, COVER_TIMEOUT_MS, null));
  const loadImage = (url: string) =>
    Promise.race([Image.loadAsync(url).catch(() => null), timeout]);

  const urls = coverUrl ? PREFERRED_SIZES.map((size) => getSizedCoverUrl(coverUrl, size)) : [];
  for (const request of urls.map(loadImage)) {
    const image = await request;
    if (image) return image;
  }
  return sourceCoverUrl ? loadImage(sourceCoverUrl) : null;
}
