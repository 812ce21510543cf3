import type { FastifyBaseLogger } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import type { PgBoss } from 'pg-boss';
import type { Config } from './config.ts';
import type { Database } from './database/connection.ts';
import type { Journal } from './journal/journal.ts';
import type { Services } from './services.ts';
import type { SessionTokens } from './sessions/tokens.ts';

/** Functions take a `Pick` of the members that they use. */
export interface ServerContext {
  config: Config;
  services: Services;
  db: Database;
  /** The pool under `db`, for named prepared statements on hot paths. */
  pool: Pool;
  jobs: PgBoss;
  journal: Journal;
  tokens: SessionTokens;
  log: FastifyBaseLogger;
}

/** Registers the routes and jobs of one feature. */
export type FeaturePlugin = FastifyPluginAsyncZod<{ context: ServerContext }>;
