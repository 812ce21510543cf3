import { z } from 'zod';
import { catalogueSeriesIdSchema, SERIES_TYPES } from '../catalogue/series.ts';
import { httpUrlSchema } from '../http-url.ts';
import { LANGUAGES } from '../language.ts';
import { MAX_PINS, MAX_SERIES_PER_LIST, TEXT_LIMITS, TOP_FIVE_SLOT_COUNT } from '../limits.ts';
import { createTextSchema } from '../text.ts';
import {
  chapterSchema,
  customSeriesIdSchema,
  randomIdSchema,
  ratingSchema,
  READING_STATUSES,
  seriesIdSchema,
  timestampSchema,
} from './values.ts';

export const PROFILE_ID = 'profile';

/** Each field's default is its value while it has no stamp. */
function defineRecord<Fields extends Record<string, z.ZodDefault>>(
  id: z.ZodType<string, string>,
  fields: Fields,
) {
  const fieldNames = Object.keys(fields) as (keyof Fields & string)[];
  const stamps = z.partialRecord(z.enum(fieldNames), z.int().positive());
  return z.object({ id, stamps, ...fields });
}

export const RECORD_SCHEMAS = {
  customSeries: defineRecord(customSeriesIdSchema, {
    title: createTextSchema(TEXT_LIMITS.title).default(''),
    type: z.enum(SERIES_TYPES).nullable().default(null),
    chapterCount: chapterSchema.nullable().default(null),
    redirectTo: catalogueSeriesIdSchema.nullable().default(null),
    /** Identity of the imported row, such as `mal:2`; makes a repeated import idempotent. */
    importKey: createTextSchema(TEXT_LIMITS.title).nullable().default(null),
  }),
  entries: defineRecord(seriesIdSchema, {
    status: z.enum(READING_STATUSES).default('plan'),
    rating: ratingSchema.nullable().default(null),
    displayTitle: createTextSchema(TEXT_LIMITS.title).nullable().default(null),
    readUrl: httpUrlSchema.nullable().default(null),
    notifyAtChapter: chapterSchema.nullable().default(null),
    /** An import set the status to on_hold because of the free reading limit. */
    heldByLimit: z.boolean().default(false),
    addedAt: timestampSchema.default(0),
    updatedAt: timestampSchema.default(0),
    removed: z.boolean().default(false),
  }),
  notes: defineRecord(randomIdSchema, {
    seriesId: seriesIdSchema.nullable().default(null),
    text: createTextSchema(TEXT_LIMITS.note).default(''),
    chapter: chapterSchema.nullable().default(null),
    createdAt: timestampSchema.default(0),
    /** The resume banner of this note was closed. */
    dismissed: z.boolean().default(false),
    removed: z.boolean().default(false),
  }),
  lists: defineRecord(randomIdSchema, {
    name: createTextSchema(TEXT_LIMITS.listName).default(''),
    description: createTextSchema(TEXT_LIMITS.listDescription).default(''),
    seriesOrder: z.array(seriesIdSchema).max(MAX_SERIES_PER_LIST).default([]),
    createdAt: timestampSchema.default(0),
    removed: z.boolean().default(false),
  }),
  /** The id is `<list id>:<series id>`. */
  listItems: defineRecord(z.templateLiteral([randomIdSchema, ':', seriesIdSchema]), {
    addedAt: timestampSchema.default(0),
    removed: z.boolean().default(false),
  }),
  profiles: defineRecord(z.literal(PROFILE_ID), {
    displayName: createTextSchema(TEXT_LIMITS.displayName).nullable().default(null),
    locale: z.enum([...LANGUAGES, 'system']).default('system'),
    notificationsOn: z.boolean().default(true),
    digestOn: z.boolean().default(false),
    bannerId: randomIdSchema.nullable().default(null),
    frameId: randomIdSchema.nullable().default(null),
    animationId: randomIdSchema.nullable().default(null),
    titleId: randomIdSchema.nullable().default(null),
    pins: z.array(seriesIdSchema).max(MAX_PINS).default([]),
    topFive: z.array(seriesIdSchema.nullable()).max(TOP_FIVE_SLOT_COUNT).default([]),
    topFiveLabel: createTextSchema(TEXT_LIMITS.topFiveLabel).default(''),
  }),
  /** The id is the cosmetic's id. */
  unlocks: defineRecord(randomIdSchema, {
    unlockedAt: timestampSchema.default(0),
  }),
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

export type RecordOf<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>;
export type FieldsOf<Kind extends RecordKind> = Omit<RecordOf<Kind>, 'id' | 'stamps'>;

export type Entry = RecordOf<'entries'>;
export type CustomSeries = RecordOf<'customSeries'>;
export type Note = RecordOf<'notes'>;
export type List = RecordOf<'lists'>;
export type ListItem = RecordOf<'listItems'>;
export type Profile = RecordOf<'profiles'>;

/** A record of any kind, for code that treats all fields alike. */
export interface SyncRecord {
  id: string;
  stamps: Partial<Record<string, number>>;
  [field: string]: unknown;
}

export function createEmptyRecord<Kind extends RecordKind>(kind: Kind, id: string): RecordOf<Kind> {
  return RECORD_SCHEMAS[kind].parse({ id, stamps: {} }) as RecordOf<Kind>;
}
