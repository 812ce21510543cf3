import type { SeriesType } from '@tracker/core/catalogue/series';

export const WEBTOON_CATEGORY = 'Webtoon/Webcomic';

/** The source has no webtoon type. Comics of these types are listed only in WEBTOON_CATEGORY. */
export const WEBTOON_SOURCE_TYPES = [
  'Manga',
  'OEL',
  'Filipino',
  'Indonesian',
  'Thai',
  'Vietnamese',
  'Malaysian',
  'Nordic',
  'French',
  'Spanish',
  'German',
];

/** Null for novels, artbooks and other types that the catalogue does not hold. */
export function parseSeriesType(sourceType: string): SeriesType | null {
  if (sourceType === 'Manhwa') return 'manhwa';
  if (sourceType === 'Manhua') return 'manhua';
  return WEBTOON_SOURCE_TYPES.includes(sourceType) ? 'webtoon' : null;
}
