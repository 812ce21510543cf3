import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { runSql } from '../../dev/stack/postgres.ts';
import { startProductionServer } from '../support/production-server.ts';
import { startTestStack } from '../support/stack.ts';
import { startTapLoad } from '../support/tap-load.ts';

const PHONE_COUNT = 16;
const NO_LOSS = { lostCount: 0, undeliveredCount: 0 };

let stack;
beforeAll(async () => {
  stack = await startTestStack({ settings: { LOG_LEVEL: 'silent' } });
});
afterAll(() => stack.close());

async function startServer(port) {
  const server = await startProductionServer(stack, { port });
  onTestFinished(() => server.stop());
  return server;
}

async function startLoad({ serverUrl }) {
  const load = await startTapLoad(serverUrl, stack.databaseUrl, PHONE_COUNT);
  await load.waitForSyncs('succeeded', 150);
  return load;
}

test('killing the server under load loses no acknowledged edit', async () => {
  const server = await startServer();
  const load = await startLoad(server);

  await server.stop('SIGKILL');
  await load.waitForSyncs('failed', PHONE_COUNT);
  await startServer(server.port);
  await load.waitForSyncs('succeeded', 150);

  expect(await load.stopAndCountLosses()).toMatchObject(NO_LOSS);
});

test('dropping every database connection under load loses no acknowledged edit', async () => {
  const load = await startLoad(await startServer());

  for (let round = 0; round < 3; round++) {
    await runSql(
      stack.databaseUrl,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
    );
    await load.waitForSyncs('succeeded', 100);
  }

  expect(await load.stopAndCountLosses()).toMatchObject(NO_LOSS);
});
