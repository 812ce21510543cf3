import { PgBoss } from 'pg-boss';
import { accountsPlugin } from './accounts/plugin.ts';
import { adminPlugin } from './admin/plugin.ts';
import { cataloguePlugin } from './catalogue/plugin.ts';
import type { Config } from './config.ts';
import type { ServerContext } from './context.ts';
import { coversPlugin } from './covers/plugin.ts';
import { connectDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import { healthPlugin } from './health/plugin.ts';
import { hiatusPlugin } from './hiatus/plugin.ts';
import { registerAccessControl } from './http/access.ts';
import { createHttpApp } from './http/create-http-app.ts';
import { registerRateLimits } from './http/rate-limits.ts';
import { openJournal } from './journal/journal.ts';
import { legalPlugin } from './legal/plugin.ts';
import { listsPlugin } from './lists/plugin.ts';
import { notificationsPlugin } from './notifications/plugin.ts';
import { registerPageAssets } from './pages/shared-assets.ts';
import { rankingsPlugin } from './rankings/plugin.ts';
import { searchPlugin } from './search/plugin.ts';
import type { Services } from './services.ts';
import { sessionsPlugin } from './sessions/plugin.ts';
import { createSessionTokens } from './sessions/tokens.ts';
import { subscriptionsPlugin } from './subscriptions/plugin.ts';
import { syncPlugin } from './sync/plugin.ts';

const FEATURE_PLUGINS = [
  healthPlugin,
  sessionsPlugin,
  syncPlugin,
  cataloguePlugin,
  coversPlugin,
  searchPlugin,
  rankingsPlugin,
  accountsPlugin,
  subscriptionsPlugin,
  listsPlugin,
  hiatusPlugin,
  notificationsPlugin,
  legalPlugin,
  adminPlugin,
];

const JOB_POOL_SIZE = 2;
const JOB_SHUTDOWN_TIMEOUT_MS = 5_000;

/** Migrates the database and builds the server. `app.close()` releases everything. */
export async function createServer(config: Config, services: Services) {
  const app = await createHttpApp(config);
  const { log } = app;
  const { db, pool } = connectDatabase(config, (err) => {
    log.warn({ err }, 'PostgreSQL connection failed');
  });
  const jobs = new PgBoss({ connectionString: config.DATABASE_URL, max: JOB_POOL_SIZE });
  jobs.on('error', (err) => log.error({ err }, 'Job queue failed'));
  app.addHook('onClose', async () => {
    await jobs.stop({ timeout: JOB_SHUTDOWN_TIMEOUT_MS });
    await pool.end();
  });

  try {
    await migrateDatabase(db);
    await jobs.start();
    const journal = await openJournal(config.JOURNAL_DIRECTORY, services.getTime);
    const tokens = await createSessionTokens(config.SESSION_SIGNING_KEY, services.getTime);
    const context: ServerContext = { config, services, db, pool, jobs, journal, tokens, log };

    if (config.RATE_LIMITS) await registerRateLimits(app, context);
    const routeTable = registerAccessControl(app, context);
    registerPageAssets(app);
    for (const plugin of FEATURE_PLUGINS) await app.register(plugin, { context });
    return { app, context, routeTable };
  } catch (error) {
    await app.close();
    throw error;
  }
}

export type Server = Awaited<ReturnType<typeof createServer>>;
