import { userInfo } from 'node:os';
import { CommandError } from '@tracker/server/command-error';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 3_000;
// Linux has the first, and macOS the second.
const UTF8_LOCALES = ['C.UTF-8', 'en_US.UTF-8'];

function listLocalUrls(): string[] {
  const user = encodeURIComponent(userInfo().username);
  return [
    `postgres://${user}@localhost/postgres?host=/var/run/postgresql`,
    `postgres://${user}@localhost/postgres`,
    'postgres://postgres:postgres@localhost/postgres',
  ];
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function runSql<Row extends object>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** The URL of the `postgres` database on the server of DATABASE_URL, or on a local server. */
export async function findPostgres(): Promise<string> {
  const configuredUrl = process.env.DATABASE_URL;
  const urls = configuredUrl ? [replaceDatabaseName(configuredUrl, 'postgres')] : listLocalUrls();
  let refusal: string | undefined;
  for (const url of urls) {
    try {
      await runSql(url, 'select');
      return url;
    } catch (error) {
      if (error instanceof pg.DatabaseError) refusal ??= error.message;
    }
  }
  const problem = refusal
    ? `PostgreSQL refused the connection (${refusal}). Create a role: sudo -u postgres createuser --createdb "$USER"`
    : `No PostgreSQL answers ${configuredUrl ? 'at DATABASE_URL' : 'on localhost:5432'}. Start PostgreSQL 15 or later.`;
  throw new CommandError(`${problem}\nOr set DATABASE_URL=postgres://user:password@host:port/name`);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const adminUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const existing = await runSql(adminUrl, 'select from pg_database where datname = $1', [name]);
  if (existing.length > 0) return;

  let failure: unknown;
  for (const locale of UTF8_LOCALES) {
    try {
      const options = `template template0 encoding 'UTF8' locale '${locale}'`;
      await runSql(adminUrl, `create database ${pg.escapeIdentifier(name)} ${options}`);
      return;
    } catch (error) {
      failure = error;
    }
  }
  throw new CommandError(`Could not create database ${name}: ${String(failure)}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${name} with (force)`,
  );
}
