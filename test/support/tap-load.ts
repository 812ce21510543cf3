import { setTimeout as delay } from 'node:timers/promises';
import { incrementChapter } from '@tracker/core/library/actions/chapters';
import { runSql } from '../../dev/stack/postgres.ts';
import { openTestPhone, type TestPhone } from './phone.ts';

const POLL_INTERVAL_MS = 20;

async function listEventIds(phones: readonly TestPhone[], filter: string): Promise<string[]> {
  const rowsByPhone = await Promise.all(
    phones.map(({ library }) =>
      library.runQuery((database) =>
        database.getAllAsync<{ id: string }>(`SELECT id FROM chapter_events ${filter}`, []),
      ),
    ),
  );
  return rowsByPhone.flat().map(({ id }) => id);
}

/** Phones that tap +1 and sync continuously, for a fault to interrupt. */
export async function startTapLoad(serverUrl: string, databaseUrl: string, phoneCount: number) {
  const phones = await Promise.all(
    Array.from({ length: phoneCount }, () => openTestPhone({ serverUrl })),
  );
  const syncCounts = { succeeded: 0, failed: 0 };
  let isRunning = true;

  const loops = phones.map(async ({ library, sync }) => {
    while (isRunning) {
      await library.runAction(incrementChapter('1'));
      try {
        await sync.syncNow();
        syncCounts.succeeded += 1;
      } catch {
        syncCounts.failed += 1;
        await delay(POLL_INTERVAL_MS);
      }
    }
  });

  async function countMissingOnServer(eventIds: string[]): Promise<number> {
    const missing = await runSql(
      databaseUrl,
      'select unnest($1::text[]) except select id from chapter_events',
      [eventIds],
    );
    return missing.length;
  }

  return {
    async waitForSyncs(outcome: keyof typeof syncCounts, count: number): Promise<void> {
      const expectedCount = syncCounts[outcome] + count;
      while (syncCounts[outcome] < expectedCount) await delay(POLL_INTERVAL_MS);
    },

    /** Counts acknowledged events that the server lacks, then all that it lacks after a last sync. */
    async stopAndCountLosses() {
      isRunning = false;
      await Promise.all(loops);
      const acknowledgedIds = await listEventIds(phones, `WHERE sync_state = 'clean'`);
      const lostCount = await countMissingOnServer(acknowledgedIds);
      await Promise.all(phones.map(({ sync }) => sync.syncNow()));
      const undeliveredCount = await countMissingOnServer(await listEventIds(phones, ''));
      return { acknowledgedCount: acknowledgedIds.length, lostCount, undeliveredCount };
    },
  };
}
