import type { FeedCursor } from '@tracker/core/api/catalogue';
import type { SqlDatabase } from '../../platform/sql-database.ts';

export interface FeedState {
  cursor: FeedCursor | null;
  /** Incremented when the feed restarts. A series row holds the last generation that sent it. */
  generation: number;
  /** The device has reached the end of the feed of a filled catalogue at least once. */
  isComplete: boolean;
  seriesCount: number;
}

const INITIAL_STATE: FeedState = { cursor: null, generation: 0, isComplete: false, seriesCount: 0 };

export async function readFeedState(database: SqlDatabase): Promise<FeedState> {
  const [row] = await database.getAllAsync<{ json: string }>('SELECT json FROM feed_state', []);
  return row ? (JSON.parse(row.json) as FeedState) : INITIAL_STATE;
}

export async function writeFeedState(database: SqlDatabase, state: FeedState): Promise<void> {
  await database.runAsync('INSERT OR REPLACE INTO feed_state (id, json) VALUES (1, ?)', [
    JSON.stringify(state),
  ]);
}
