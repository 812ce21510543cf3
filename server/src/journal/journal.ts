import { randomUUID } from 'node:crypto';
import { access, appendFile, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { AccountWithdrawal } from '../accounts/withdrawals.ts';
import type { SeriesWithdrawal } from '../admin/series/withdrawals.ts';
import type { ModeratorWithdrawal } from '../admin/withdrawals.ts';
import type { ListWithdrawal } from '../lists/withdrawals.ts';
import { ConfigError } from '../settings-support.ts';
import type { SubscriptionWithdrawal } from '../subscriptions/withdrawals.ts';
import type { SyncWithdrawal } from '../sync/withdrawals.ts';

/** Something that a database restore must not bring back. It holds no text and no secret. */
export type Withdrawal =
  | AccountWithdrawal
  | ListWithdrawal
  | ModeratorWithdrawal
  | SeriesWithdrawal
  | SubscriptionWithdrawal
  | SyncWithdrawal;

export interface Journal {
  /** Resolves once the entry is on disk. Call it as the last step of the transaction. */
  appendWithdrawal: (withdrawal: Withdrawal) => Promise<void>;
}

export async function openJournal(directory: string, getTime: () => number): Promise<Journal> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch {
    throw new ConfigError(['JOURNAL_DIRECTORY: Expected a writable directory']);
  }
  // One file per process, because appends are not atomic on a network file system.
  const filePath = path.join(directory, `${getTime()}-${randomUUID()}.jsonl`);
  return {
    appendWithdrawal: (withdrawal) =>
      // The leading newline separates the entry from one that a full disk cut short.
      appendFile(filePath, `\n${JSON.stringify({ at: getTime(), withdrawal })}`, {
        flush: true,
        mode: 0o600,
      }),
  };
}
