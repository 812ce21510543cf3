/** Sent as `exclude_genre`. The other adult genres are left out, as a misspelling may cause a 400. */
export const EXCLUDED_SEARCH_GENRES = ['Adult', 'Hentai'];

const ADULT_GENRES = new Set(['adult', 'hentai', 'smut', 'lolicon', 'shotacon']);

const RENAMED_GENRES = new Map([
  ['sci-fi', 'Sci-Fi'],
  ['shounen ai', "Boys' Love"],
  ['yaoi', "Boys' Love"],
  ['shoujo ai', "Girls' Love"],
  ['yuri', "Girls' Love"],
]);

export function hasAdultGenre(sourceGenres: readonly string[]): boolean {
  return sourceGenres.some((genre) => ADULT_GENRES.has(genre.toLowerCase()));
}

export function normalizeGenres(sourceGenres: readonly string[]): string[] {
  const genres = sourceGenres.map((genre) => RENAMED_GENRES.get(genre.toLowerCase()) ?? genre);
  return [...new Set(genres)];
}
