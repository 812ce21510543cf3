import type { RowKind, RowOf } from './change-set.ts';
import type { ChapterProgress } from './chapter-progress.ts';

export type ColumnType = 'text' | 'integer' | 'real' | 'boolean' | 'json';
export type TableKind = RowKind | 'progress';
export type TableRow<Kind extends TableKind> = Kind extends RowKind ? RowOf<Kind> : ChapterProgress;

export interface Column {
  field: string;
  /** Quoted, because `from` and `to` are SQL keywords. */
  name: string;
  type: ColumnType;
}

interface Table {
  name: string;
  columns: Column[];
}

function defineTable<Kind extends TableKind>(
  name: string,
  types: Record<keyof TableRow<Kind>, ColumnType>,
): Table {
  const columns = Object.entries<ColumnType>(types).map(([field, type]) => ({
    field,
    name: `"${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`,
    type,
  }));
  return { name, columns };
}

const RECORD_COLUMNS = { id: 'text', stamps: 'json' } as const;

/** The layout of the synced tables, identical in SQLite and PostgreSQL. */
export const TABLES: Record<TableKind, Table> = {
  customSeries: defineTable<'customSeries'>('custom_series', {
    ...RECORD_COLUMNS,
    title: 'text',
    type: 'text',
    chapterCount: 'real',
    redirectTo: 'text',
    importKey: 'text',
  }),
  entries: defineTable<'entries'>('entries', {
    ...RECORD_COLUMNS,
    status: 'text',
    rating: 'real',
    displayTitle: 'text',
    readUrl: 'text',
    notifyAtChapter: 'real',
    heldByLimit: 'boolean',
    addedAt: 'integer',
    updatedAt: 'integer',
    removed: 'boolean',
  }),
  notes: defineTable<'notes'>('notes', {
    ...RECORD_COLUMNS,
    seriesId: 'text',
    text: 'text',
    chapter: 'real',
    createdAt: 'integer',
    dismissed: 'boolean',
    removed: 'boolean',
  }),
  lists: defineTable<'lists'>('lists', {
    ...RECORD_COLUMNS,
    name: 'text',
    description: 'text',
    seriesOrder: 'json',
    createdAt: 'integer',
    removed: 'boolean',
  }),
  listItems: defineTable<'listItems'>('list_items', {
    ...RECORD_COLUMNS,
    addedAt: 'integer',
    removed: 'boolean',
  }),
  profiles: defineTable<'profiles'>('profiles', {
    ...RECORD_COLUMNS,
    displayName: 'text',
    locale: 'text',
    notificationsOn: 'boolean',
    digestOn: 'boolean',
    bannerId: 'text',
    frameId: 'text',
    animationId: 'text',
    titleId: 'text',
    pins: 'json',
    topFive: 'json',
    topFiveLabel: 'text',
  }),
  unlocks: defineTable<'unlocks'>('unlocks', { ...RECORD_COLUMNS, unlockedAt: 'integer' }),
  events: defineTable<'events'>('chapter_events', {
    id: 'text',
    seriesId: 'text',
    from: 'real',
    to: 'real',
    source: 'text',
    at: 'integer',
    localDay: 'text',
    replaces: 'json',
  }),
  progress: defineTable<'progress'>('chapter_progress', {
    id: 'text',
    chapter: 'real',
    heads: 'json',
    danglingIds: 'json',
  }),
};
