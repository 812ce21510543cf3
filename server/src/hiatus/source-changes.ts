import type { PubStatus } from '@tracker/core/catalogue/series';
import type { Database } from '../database/connection.ts';

export interface SourceChange {
  seriesId: number;
  previous: { sourcePubStatus: PubStatus; latestChapter: number | null };
  current: { sourcePubStatus: PubStatus; latestChapter: number | null };
}

// SCAFFOLD: the catalogue sync calls it in its transaction, after updating the series rows.
export async function handleSourceChanges(
  _transaction: Database,
  _changes: readonly SourceChange[],
  _now: Date,
): Promise<void> {}
