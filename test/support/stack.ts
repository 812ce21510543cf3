import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createDatabaseIfMissing,
  dropDatabase,
  findPostgres,
  replaceDatabaseName,
} from '../../dev/stack/postgres.ts';
import { startStack, type StackOptions } from '../../dev/stack/start-stack.ts';

export async function createTestDatabase(postgresUrl?: string): Promise<string> {
  const name = `tracker_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(postgresUrl ?? (await findPostgres()), name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

type TestStackOptions = Partial<Omit<StackOptions, 'databaseUrl'>> & { postgresUrl?: string };

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;

/** The real server and the stand-ins on a new database, which `close` drops. */
export async function startTestStack({ postgresUrl, ...options }: TestStackOptions = {}) {
  const databaseUrl = await createTestDatabase(postgresUrl);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'tracker-test-'));
  /** Change `offsetMs` to move the clock of the server and the stand-ins. */
  const clock = { offsetMs: 0 };
  const stack = await startStack({
    databaseUrl,
    dataDirectory,
    signingKey: randomBytes(32).toString('base64'),
    catalogue: { kind: 'empty' },
    getTime: () => Date.now() + clock.offsetMs,
    ...options,
  });
  return {
    ...stack,
    databaseUrl,
    clock,
    async close(): Promise<void> {
      await stack.close();
      await dropDatabase(databaseUrl);
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
