// A source id is `<database>:<id>`, for example `mal:2`. A row has at most one per database.

export type SourceDatabase = 'mangaupdates' | 'mal' | 'anilist' | 'comick';

/** Returns no id for an empty, zero or malformed `id`. */
export function createSourceIds(database: SourceDatabase, id?: string | number | null): string[] {
  const text = String(id ?? '').trim();
  const idPattern = database === 'comick' ? /^[\w-]{1,32}$/ : /^[1-9]\d{0,14}$/;
  return idPattern.test(text) ? [`${database}:${text}`] : [];
}

/**
 * Accepts a series link, the base-36 slug of one, or a decimal id. Ids of up to six digits, as in
 * `series.html?id=` links, belong to an older and unrelated numbering.
 */
export function parseMangaUpdatesId(text: string): string | null {
  if (/^\d+$/.test(text)) return text.length > 6 ? text : null;
  const slugMatch =
    /mangaupdates\.com\/series\/([a-z\d]+)/i.exec(text) ?? /^([a-z\d]{5,7})$/.exec(text);
  return slugMatch?.[1] ? String(parseInt(slugMatch[1], 36)) : null;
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
