export const COVER_SIZES = ['small', 'medium', 'large'] as const;
export type CoverSize = (typeof COVER_SIZES)[number];

/** Pixel widths of the cached covers. */
export const COVER_WIDTHS: Record<CoverSize, number> = { small: 192, medium: 384, large: 720 };

export function getSizedCoverUrl(coverUrl: string, size: CoverSize): string {
  return `${coverUrl}?size=${size}`;
}
