/** Pixel widths of the cached covers. */
export const COVER_WIDTHS = { small: 192, medium: 384, large: 720 } as const;
export type CoverSize = keyof typeof COVER_WIDTHS;

export function getSizedCoverUrl(coverUrl: string, size: CoverSize): string {
  return `${coverUrl}?size=${size}`;
}
