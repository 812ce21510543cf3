import { catalogueSeriesIdSchema } from '../catalogue/series.ts';

// A source id is `<database>:<id>`, for example `mal:2`. A row has at most one per database.

export type SourceDatabase = 'mangaupdates' | 'mal' | 'anilist' | 'comick';

/** Returns no id for an empty, zero or malformed `id`. */
export function createSourceIds(database: SourceDatabase, id?: string | number | null): string[] {
  const text = String(id ?? '').trim();
  return /^[\w-]{1,32}$/.test(text) && text !== '0' ? [`${database}:${text}`] : [];
}

/** Accepts a decimal id or a series link. The ids in `series.html?id=` links are unrelated. */
export function parseMangaUpdatesId(text: string): string | null {
  const slug = /mangaupdates\.com\/series\/([a-z\d]+)/i.exec(text)?.[1];
  const id = slug ? String(parseInt(slug, 36)) : text.trim();
  return id && catalogueSeriesIdSchema.safeParse(id).success ? id : null;
}

function getDatabase(sourceId: string): string {
  return sourceId.slice(0, sourceId.indexOf(':'));
}

export function findMangaUpdatesId(sourceIds: readonly string[]): string | undefined {
  return sourceIds.find((sourceId) => getDatabase(sourceId) === 'mangaupdates')?.split(':')[1];
}

/** True if one database knows `first` and `second` under different ids. */
export function haveConflictingIds(first: readonly string[], second: readonly string[]): boolean {
  return first.some((firstId) =>
    second.some(
      (secondId) => firstId !== secondId && getDatabase(firstId) === getDatabase(secondId),
    ),
  );
}

export function formatImportKey(sourceIds: readonly string[]): string | null {
  return sourceIds.join(' ') || null;
}

export function parseImportKey(importKey: string | null): string[] {
  const sourceIds = importKey?.match(/\b(mangaupdates|mal|anilist|comick):[\w-]{1,32}/g) ?? [];
  return [...new Map(sourceIds.map((sourceId) => [getDatabase(sourceId), sourceId])).values()];
}
