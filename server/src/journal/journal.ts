import { randomUUID } from 'node:crypto';
import { appendFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { AccountWithdrawal } from '../accounts/withdrawals.ts';
import type { ModeratorWithdrawal } from '../admin/withdrawals.ts';
import type { ListWithdrawal } from '../lists/withdrawals.ts';

/** Something that a database restore must not bring back. It holds ids and hashes only. */
export type Withdrawal = AccountWithdrawal | ListWithdrawal | ModeratorWithdrawal;

export interface Journal {
  /** Resolves once the entry is on disk. Call it as the last step of the transaction. */
  appendWithdrawal: (withdrawal: Withdrawal) => Promise<void>;
}

export async function openJournal(directory: string, getTime: () => number): Promise<Journal> {
  await mkdir(directory, { recursive: true });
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
