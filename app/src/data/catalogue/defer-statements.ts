import type { SqlDatabase } from '../../platform/sql-database.ts';

/** A view of `database` that awaits `waitUntilIdle` before each statement. */
export function deferStatements(
  database: SqlDatabase,
  waitUntilIdle: () => Promise<void>,
): SqlDatabase {
  return {
    execAsync: (source) => waitUntilIdle().then(() => database.execAsync(source)),
    runAsync: (source, parameters) =>
      waitUntilIdle().then(() => database.runAsync(source, parameters)),
    getAllAsync: (source, parameters) =>
      waitUntilIdle().then(() => database.getAllAsync(source, parameters)),
  };
}
