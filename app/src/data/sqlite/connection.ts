import pLimit from 'p-limit';
import type { SqlDatabase } from '../../platform/sql-database.ts';

/** Runs `task` once every earlier task has ended, so that transactions never interleave. */
export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export interface Connection {
  database: SqlDatabase;
  enqueueTask: TaskQueue;
}

/** Call it from inside `enqueueTask`. */
export async function runTransaction(database: SqlDatabase, task: () => Promise<void>) {
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    await task();
    await database.execAsync('COMMIT');
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK would hide the cause.
    await database.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

/** The file was written by a later release, which this one must not modify. */
export class DatabaseTooNewError extends Error {}

/** Each migration commits together with its version number, so an interruption is harmless. */
export async function openConnection(
  database: SqlDatabase,
  migrations: readonly string[],
): Promise<Connection> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new DatabaseTooNewError(`user_version ${storedVersion} exceeds ${migrations.length}`);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(database, async () => {
      await database.execAsync(migration);
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
  return { database, enqueueTask: pLimit(1) };
}
