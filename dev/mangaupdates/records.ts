import type { CatalogueLine } from './catalogue-file.ts';

const SOURCE_TYPES = { manhwa: 'Manhwa', manhua: 'Manhua', webtoon: 'OEL' };
const SOURCE_STATUSES = {
  releasing: 'Ongoing',
  completed: 'Complete',
  hiatus: 'Hiatus',
  cancelled: 'Cancelled',
};
const SOURCE_GENRES = new Map([
  ['Sci-Fi', 'Sci-fi'],
  ["Boys' Love", 'Shounen Ai'],
  ["Girls' Love", 'Shoujo Ai'],
]);
const FIRST_SEASON_LENGTH = 80;
const CHAPTERS_PER_VOLUME = 15;
const FOLLOWERS_PER_VOTE = 12;

export function encodeEntities(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replace(/['"<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function getSourceType(line: CatalogueLine): string {
  return SOURCE_TYPES[line.type];
}

export function listSourceGenres(line: CatalogueLine): string[] {
  return line.genres.map((genre) => SOURCE_GENRES.get(genre) ?? genre);
}

export function listSourceCategories(line: CatalogueLine): string[] {
  return line.longStrip || line.type === 'webtoon' ? ['Webtoon/Webcomic'] : [];
}

/** As at the source, a long series has conflicting keywords and a release number within a season. */
function buildPublicationFields({ status, statusText, chapters }: CatalogueLine) {
  const chapterCount = chapters ?? 0;
  if (statusText || !status) return { status: statusText ?? null, latest_chapter: chapterCount };

  const keyword = SOURCE_STATUSES[status];
  if (chapterCount === 0) return { status: `1 Volume (${keyword})`, latest_chapter: 0 };
  const secondSeasonLength = Math.floor(chapterCount - FIRST_SEASON_LENGTH);
  if (secondSeasonLength <= 0) {
    return { status: `${chapterCount} Chapters (${keyword})`, latest_chapter: chapterCount };
  }
  const statusLines = [
    `${chapterCount} Chapters + Prologue (${keyword})`,
    `${Math.floor(chapterCount / CHAPTERS_PER_VOLUME)} Volumes (Ongoing)\n`,
    `**S1:** ${FIRST_SEASON_LENGTH} Chapters (Complete)`,
    `**S2:** ${secondSeasonLength} Chapters`,
  ];
  return { status: statusLines.join('  \n'), latest_chapter: secondSeasonLength };
}

function buildDescription(line: CatalogueLine): string | null {
  const translationLinks = [
    line.officialUrlEn && `[English](${line.officialUrlEn})`,
    line.officialUrlFr && `[French](${line.officialUrlFr})`,
  ].filter(Boolean);
  if (translationLinks.length === 0 && !line.officialUrlOriginal) return null;
  const paragraphs = [
    'A synopsis from the source, which the app never shows.',
    `**Original Novel:**  \n[KakaoPage](https://page.kakao.com/content/${line.muId})`,
    line.officialUrlOriginal && `[Original Webtoon](${line.officialUrlOriginal})`,
    translationLinks.length > 0 && `**Official Translations:**  \n${translationLinks.join(', ')}`,
  ];
  return encodeEntities(paragraphs.filter(Boolean).join('\n\n'));
}

export function buildRank({ anilistPopularity }: CatalogueLine) {
  const listCount = anilistPopularity ?? 0;
  const wish = Math.floor(listCount / 4);
  return { lists: { reading: listCount - wish, wish, complete: 0, unfinished: 0, custom: 0 } };
}

export function buildSearchRecord(line: CatalogueLine, standInUrl: string) {
  const coverUrl = `${standInUrl}/covers/${line.muId}.jpg`;
  return {
    series_id: line.muId,
    title: encodeEntities(line.title),
    description: buildDescription(line),
    image: { url: { original: coverUrl, thumb: coverUrl } },
    type: getSourceType(line),
    year: line.year ? String(line.year) : null,
    bayesian_rating: line.muRating ?? null,
    rating_votes: line.muRating ? Math.ceil((line.anilistPopularity || 1) / FOLLOWERS_PER_VOTE) : 0,
    genres: line.genres.length > 0 ? listSourceGenres(line).map((genre) => ({ genre })) : null,
  };
}

export function buildDetailRecord(line: CatalogueLine, standInUrl: string) {
  return {
    ...buildSearchRecord(line, standInUrl),
    ...buildPublicationFields(line),
    associated: line.aliases.map(({ title }) => ({ title: encodeEntities(title) })),
    // The source lists a person once per role.
    authors: ['Author', 'Artist'].flatMap((type) =>
      line.authors.map((name) => ({ name: encodeEntities(name), type })),
    ),
    categories: listSourceCategories(line).map((category) => ({ category })),
    rank: buildRank(line),
  };
}
