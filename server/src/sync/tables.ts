import type { RowKind, RowOf } from '@tracker/core/sync/change-set';
import type { ChapterProgress } from '@tracker/core/sync/chapter-progress';
import type { Generated } from 'kysely';

type SyncedTable<Kind extends RowKind> = RowOf<Kind> & { userId: string; version: number };

/** Read these tables freely; write them only through `storeChanges`, which assigns versions. */
export interface SyncTables {
  serverState: { epoch: Generated<string> };
  customSeries: SyncedTable<'customSeries'>;
  entries: SyncedTable<'entries'>;
  notes: SyncedTable<'notes'>;
  lists: SyncedTable<'lists'>;
  listItems: SyncedTable<'listItems'>;
  profiles: SyncedTable<'profiles'>;
  unlocks: SyncedTable<'unlocks'>;
  chapterEvents: SyncedTable<'events'>;
  chapterProgress: ChapterProgress & { userId: string };
}
