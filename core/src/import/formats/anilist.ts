import { z } from 'zod';
import { assertRowCount, ImportFileError } from '../problems.ts';
import { forEachBatch, type ReportProgress } from '../../progress.ts';
import type { RawList, RawRow } from '../rows.ts';
import { createSourceIds } from '../source-ids.ts';

const ANIME_FORMATS = new Set(['TV', 'TV_SHORT', 'MOVIE', 'SPECIAL', 'OVA', 'ONA', 'MUSIC']);

// The keys of an export depend on the query that made it, so all of them are optional.
const textSchema = z.string().nullish();
const scalarSchema = z.union([z.number(), z.string()]).nullish();
const dateSchema = z
  .object({ year: scalarSchema, month: scalarSchema, day: scalarSchema })
  .nullish();

const entrySchema = z.object({
  mediaId: scalarSchema,
  status: textSchema,
  progress: scalarSchema,
  score: scalarSchema,
  notes: textSchema,
  startedAt: dateSchema,
  completedAt: dateSchema,
  createdAt: scalarSchema,
  updatedAt: scalarSchema,
  media: z
    .object({
      id: scalarSchema,
      idMal: scalarSchema,
      type: textSchema,
      format: textSchema,
      countryOfOrigin: textSchema,
      chapters: scalarSchema,
      episodes: scalarSchema,
      synonyms: z.array(z.string()).nullish(),
      title: z
        .object({
          userPreferred: textSchema,
          english: textSchema,
          romaji: textSchema,
          native: textSchema,
        })
        .nullish(),
    })
    .nullish(),
});

const collectionSchema = z.object({
  user: z.object({ mediaListOptions: z.object({ scoreFormat: textSchema }).nullish() }).nullish(),
  lists: z.array(
    z.object({
      name: textSchema,
      isCustomList: z.unknown().optional(),
      entries: z.array(z.unknown()),
    }),
  ),
});
const dataSchema = z
  .object({ MediaListCollection: collectionSchema })
  .transform((data) => data.MediaListCollection);
const documentSchema = z.union([
  z.object({ data: dataSchema }).transform(({ data }) => data),
  dataSchema,
  collectionSchema,
]);

/** The account export (`gdpr_data.json`) has ids and no titles. */
const accountExportSchema = z.object({
  lists: z.tuple([z.object({ series_id: z.number() })], z.unknown()),
});

function formatDate(date: z.infer<typeof dateSchema>): string {
  return date?.year ? `${date.year}-${date.month ?? 1}-${date.day ?? 1}` : '';
}

function parseEntry(json: unknown, line: number): RawRow {
  const entry = entrySchema.safeParse(json).data;
  if (!entry) return { line, title: '', refusal: { code: 'malformed_entry' } };
  const media = entry.media ?? {};
  const { userPreferred, english, romaji, native } = media.title ?? {};
  const [title = '', ...otherNames] = [userPreferred, english, romaji, native].flatMap(
    (name) => name || [],
  );
  const isAnime =
    media.type === 'ANIME' || ANIME_FORMATS.has(media.format ?? '') || Boolean(media.episodes);
  return {
    line,
    title,
    otherNames: [...otherNames, ...(media.synonyms ?? [])],
    nativeTitle: native ?? undefined,
    sourceIds: [
      ...createSourceIds('anilist', entry.mediaId ?? media.id),
      ...createSourceIds('mal', media.idMal),
    ],
    isOutsideCatalogue: media.format === 'NOVEL' || media.countryOfOrigin === 'JP',
    status: entry.status ?? undefined,
    chapter: entry.progress ?? undefined,
    chapterCount: media.chapters ?? undefined,
    rating: String(entry.score ?? ''),
    note: entry.notes ?? undefined,
    startedAt: formatDate(entry.startedAt) || Number(entry.createdAt ?? 0) * 1000,
    lastReadAt:
      (entry.status === 'COMPLETED' && formatDate(entry.completedAt)) ||
      Number(entry.updatedAt ?? 0) * 1000,
    refusal: isAnime ? { code: 'anime_entry' } : undefined,
  };
}

export async function parseAniList(
  json: unknown,
  reportProgress: ReportProgress,
): Promise<RawList> {
  if (accountExportSchema.safeParse(json).success) {
    throw new ImportFileError('anilist_without_titles');
  }
  const collection = documentSchema.safeParse(json).data;
  if (!collection) throw new ImportFileError('unknown_format');
  const { lists, user } = collection;
  if (lists.some(({ name, isCustomList }) => name === 'Watching' && !isCustomList)) {
    throw new ImportFileError('anime_list');
  }

  const entries = lists.flatMap((list) => list.entries);
  if (entries.length === 0) throw new ImportFileError('empty');
  assertRowCount(entries.length);
  const rows: RawRow[] = [];
  await forEachBatch(entries, reportProgress, (batch) => {
    for (const entry of batch) rows.push(parseEntry(entry, rows.length + 1));
  });
  if (rows.every((row) => row.refusal?.code === 'anime_entry')) {
    throw new ImportFileError('anime_list');
  }
  if (rows.every((row) => !row.title && !row.refusal)) {
    throw new ImportFileError('anilist_without_titles');
  }

  const declaredScale = /^POINT_(\d+)/.exec(user?.mediaListOptions?.scoreFormat ?? '')?.[1];
  const ratingScales = declaredScale ? [Number(declaredScale)] : [3, 5, 10, 100];
  return { format: 'anilist', rows, ratingScales };
}
