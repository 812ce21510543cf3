import { catalogueSeriesIdSchema } from '@tracker/core/catalogue/series';
import { httpUrlSchema } from '@tracker/core/http-url';
import { TEXT_LIMITS } from '@tracker/core/limits';
import { chapterSchema } from '@tracker/core/sync/values';
import { sanitizeText } from '@tracker/core/text';
import { decodeHTMLStrict } from 'entities';
import { z } from 'zod';
import { hasAdultGenre, normalizeGenres } from './genres.ts';
import { findOfficialLinks } from './official-links.ts';
import { parseSeriesType } from './series-types.ts';
import { parseStatusText } from './status-text.ts';

const MAX_LIST_LENGTH = 100;
const MAX_MARKDOWN_LENGTH = 20_000;

const textSchema = z.string().transform((text) => sanitizeText(decodeHTMLStrict(text)));
const nameSchema = textSchema.pipe(z.string().min(1).max(TEXT_LIMITS.title));
const markdownSchema = z.string().max(MAX_MARKDOWN_LENGTH).pipe(textSchema).catch('');
const countSchema = z.int().min(0).max(100_000_000).catch(0);

/** Parses `[{[key]: name}]` to the distinct valid names. */
function createNameListSchema(key: string) {
  const itemSchema = z.object({ [key]: nameSchema }).transform((item) => item[key]);
  return z
    .array(itemSchema.catch(undefined))
    .catch([])
    .transform((names) => [...new Set(names)].filter((name) => name !== undefined))
    .transform((names) => names.slice(0, MAX_LIST_LENGTH));
}

const followerCountSchema = z
  .object({ lists: z.object({ reading: countSchema, wish: countSchema, complete: countSchema }) })
  .transform(({ lists }) => lists.reading + lists.wish + lists.complete);

/** Only the id and the title are required; any other invalid field counts as absent. */
const recordSchema = z.object({
  series_id: z.int().refine((id) => catalogueSeriesIdSchema.safeParse(String(id)).success),
  title: nameSchema,
  associated: createNameListSchema('title'),
  type: z.string().catch(''),
  genres: createNameListSchema('genre'),
  year: z.coerce.number().int().min(1900).max(2200).nullable().catch(null),
  authors: createNameListSchema('name'),
  status: markdownSchema,
  description: markdownSchema,
  latest_chapter: chapterSchema.catch(0),
  image: z
    .object({ url: z.object({ original: httpUrlSchema }) })
    .nullable()
    .catch(null),
  bayesian_rating: z.number().min(1).max(10).nullable().catch(null),
  rating_votes: countSchema,
  rank: followerCountSchema.catch(0),
});

export type SourceSeries = NonNullable<ReturnType<typeof parseSeriesRecord>>;

/** Parses a search record or a detail response. Returns null if it is malformed. */
export function parseSeriesRecord(json: unknown) {
  const record = recordSchema.safeParse(json).data;
  if (!record) return null;
  const { pubStatus, chapterCount } = parseStatusText(record.status);
  return {
    id: record.series_id,
    title: record.title,
    aliases: record.associated.filter((alias) => alias !== record.title),
    type: parseSeriesType(record.type),
    genres: normalizeGenres(record.genres),
    isAdult: hasAdultGenre(record.genres),
    year: record.year,
    authors: record.authors,
    pubStatus,
    /** Of the original publication; 0 if unknown. */
    chapterCount: chapterSchema.safeParse(chapterCount).data ?? 0,
    /** The latest translated release, which may be numbered within a season; 0 if unknown. */
    latestRelease: record.latest_chapter,
    coverUrl: record.image?.url.original ?? null,
    ...findOfficialLinks(record.description),
    followers: record.rank,
    rating: record.bayesian_rating,
    ratingVotes: record.rating_votes,
  };
}
