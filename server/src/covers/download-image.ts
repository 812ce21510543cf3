import { readLimitedBody } from '../catalogue/read-limited-body.ts';

const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 8_000;
const SIGNATURE_BYTE_COUNT = 12;
// JPEG, PNG, GIF and WebP. Checked here because sharp would also parse SVG.
const RASTER_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s;

export interface DownloadOptions {
  allowedOrigins: readonly string[];
  timeoutMs?: number;
}

export async function downloadImage(
  url: string,
  { allowedOrigins, timeoutMs = DOWNLOAD_TIMEOUT_MS }: DownloadOptions,
): Promise<Buffer> {
  const { origin } = new URL(url);
  if (!allowedOrigins.includes(origin)) throw new Error(`${origin} is not in COVER_ORIGINS`);

  // A redirect could leave the allowed origins.
  const response = await fetch(url, { redirect: 'error', signal: AbortSignal.timeout(timeoutMs) });
  const image = await readLimitedBody(response, MAX_IMAGE_BYTES);
  if (!response.ok) throw new Error(`${origin} answered ${response.status}`);
  if (!RASTER_SIGNATURE.test(image.toString('latin1', 0, SIGNATURE_BYTE_COUNT))) {
    throw new Error('Expected a JPEG, PNG, GIF or WebP image');
  }
  return image;
}
