import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { replayAccountWithdrawal } from '../accounts/withdrawals.ts';
import { replaySeriesWithdrawal } from '../admin/series/withdrawals.ts';
import { replayModeratorWithdrawal } from '../admin/withdrawals.ts';
import type { Database } from '../database/connection.ts';
import { replayListWithdrawal } from '../lists/withdrawals.ts';
import { replaySubscriptionWithdrawal } from '../subscriptions/withdrawals.ts';
import { replaySyncWithdrawal } from '../sync/withdrawals.ts';
import type { Withdrawal } from './journal.ts';

interface JournalEntry {
  at: number;
  withdrawal: Withdrawal;
}

async function readJournal(directory: string) {
  const entries: JournalEntry[] = [];
  const truncatedLines: string[] = [];
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.jsonl'));
  for (const fileName of fileNames) {
    const lines = (await readFile(path.join(directory, fileName), 'utf8')).split('\n');
    for (const [index, line] of lines.entries()) {
      try {
        if (line) entries.push(JSON.parse(line) as JournalEntry);
      } catch {
        // The append failed, so its transaction was rolled back and there is nothing to replay.
        truncatedLines.push(`${fileName}:${index + 1}`);
      }
    }
  }
  return { entries: entries.sort((first, second) => first.at - second.at), truncatedLines };
}

function replayEntry(db: Database, { at, withdrawal }: JournalEntry): Promise<void> {
  switch (withdrawal.feature) {
    case 'accounts':
      return replayAccountWithdrawal(db, withdrawal, new Date(at));
    case 'lists':
      return replayListWithdrawal(db, withdrawal);
    case 'admin':
      return replayModeratorWithdrawal(db, withdrawal);
    case 'series':
      return replaySeriesWithdrawal(db, withdrawal);
    case 'subscriptions':
      return replaySubscriptionWithdrawal(db, withdrawal);
    case 'sync':
      return replaySyncWithdrawal(db, withdrawal);
  }
}

/** Prepares a restored database: replays the journal, then starts a new epoch. Idempotent. */
export async function completeRestore(db: Database, journalDirectory: string) {
  const { entries, truncatedLines } = await readJournal(journalDirectory);
  for (const entry of entries) {
    await db.transaction().execute((transaction) => replayEntry(transaction, entry));
  }
  // These have been signed out of, or sent, since the backup.
  await db.deleteFrom('moderatorSessions').execute();
  await db.deleteFrom('pushMessages').execute();
  await db.updateTable('serverState').set({ epoch: randomUUID() }).execute();
  return { replayedCount: entries.length, truncatedLines };
}
