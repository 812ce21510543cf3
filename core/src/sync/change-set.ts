import { z } from 'zod';
import { chapterEventSchema } from './chapter-event.ts';
import { RECORD_KINDS, RECORD_SCHEMAS } from './records.ts';

export const ROW_KINDS = [...RECORD_KINDS, 'events'] as const;
export type RowKind = (typeof ROW_KINDS)[number];
export const ROW_SCHEMAS = { ...RECORD_SCHEMAS, events: chapterEventSchema };
export type RowOf<Kind extends RowKind> = z.infer<(typeof ROW_SCHEMAS)[Kind]>;

/** Rows grouped by kind: the unit of a local commit, a sync request, a sync page and a backup. */
export type ChangeSet = { [Kind in RowKind]?: RowOf<Kind>[] };

export const changeSetSchema = z.object(
  Object.fromEntries(ROW_KINDS.map((kind) => [kind, z.array(ROW_SCHEMAS[kind]).optional()])),
) as z.ZodType<ChangeSet>;

/** The caller guarantees that `row` has the shape of `kind`. */
export function addRow(changes: ChangeSet, kind: RowKind, row: { id: string }): void {
  const rowsByKind = changes as Partial<Record<RowKind, { id: string }[]>>;
  (rowsByKind[kind] ??= []).push(row);
}

export function countRows(changes: ChangeSet): number {
  return ROW_KINDS.reduce((rowCount, kind) => rowCount + (changes[kind]?.length ?? 0), 0);
}
