import type { PubStatus } from '@tracker/core/catalogue/series';
import type { Database } from '../database/connection.ts';
import { closePendingReports } from './reports.ts';
import { announceReturn } from './returns.ts';

/** Applies the consequences of a moderator's change to the status that readers see. */
export async function handleStatusCorrection(
  transaction: Database,
  { seriesId, previous, current }: { seriesId: number; previous: PubStatus; current: PubStatus },
  now: Date,
): Promise<void> {
  if (previous !== 'hiatus' || current === 'hiatus') return;
  if (current === 'ongoing') await announceReturn(transaction, seriesId, now);
  else await closePendingReports(transaction, { seriesId }, 'rejected', now);
}
