import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
// A device retries after 15 seconds. During a long merge its abandoned requests would fill the pool.
const LOCK_TIMEOUT_MS = 15_000;

/** The database or a transaction on it. Identifiers are camelCase here and snake_case in SQL. */
export type Database = Kysely<Tables>;

// Every bigint stored here (series ids, timestamps, counts) is a safe JavaScript integer.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectDatabase(
  settings: { DATABASE_URL: string; DATABASE_POOL_SIZE?: number },
  onConnectionError: (error: Error) => void,
): { db: Database; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
  });
  // Without listeners a dropped connection, idle or checked out, terminates the process.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
