import type { Database } from '../database/connection.ts';

// SCAFFOLD: replaces the search rows of `series`. Call it whenever title or aliases change.
export async function indexSeriesNames(
  _db: Database,
  _series: readonly { id: number; title: string; aliases: string[] }[],
): Promise<void> {}
