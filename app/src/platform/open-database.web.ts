import { openDatabaseAsync } from 'expo-sqlite';
import { cacheStatements } from './cache-statements.ts';
import { DatabaseLockedError, type SqlDatabase } from './sql-database.ts';

// After a reload, the previous page may still hold the lock for a moment.
const LOCK_TIMEOUT_MS = 1_500;
const RELOAD_DELAY_MS = 500;

let hasLock = false;

/** The browser's file storage admits one tab. The lock is held until the page closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        hasLock = true;
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(() => reject(new DatabaseLockedError('Another tab holds the database lock')));
  });
}

/**
 * The worker of the previous page keeps the files open until its statement ends. expo-sqlite
 * cannot initialize a second time in one page, so the retry is a reload.
 */
function reloadIfFilesAreBusy(error: unknown): Promise<never> {
  if (!String(error).includes('NoModificationAllowedError')) throw error;
  setTimeout(() => location.reload(), RELOAD_DELAY_MS);
  return new Promise(() => {});
}

export async function openDatabase(name: string): Promise<SqlDatabase> {
  if (!hasLock) await acquireTabLock();
  const database = await openDatabaseAsync(name).catch(reloadIfFilesAreBusy);
  // With one connection, keeping the journal file avoids creating and deleting it per commit.
  await database.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY');
  return cacheStatements(database);
}
