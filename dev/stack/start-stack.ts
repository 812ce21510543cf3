import path from 'node:path';
import cors from '@fastify/cors';
import formBody from '@fastify/formbody';
import { parseConfig } from '@tracker/server/config';
import { createServer } from '@tracker/server/create-server';
import Fastify from 'fastify';
import { createAppStoreStandIn } from '../app-store/stand-in.ts';
import { createAppleSignInStandIn } from '../apple-sign-in/stand-in.ts';
import { createExpoPushStandIn } from '../expo-push/stand-in.ts';
import { createMangaUpdatesStandIn, type CatalogueChoice } from '../mangaupdates/stand-in.ts';
import { registerControlPage } from './control-page.ts';
import { findFreePort } from './ports.ts';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export interface StackOptions {
  databaseUrl: string;
  /** Holds the journal and the cover cache. */
  dataDirectory: string;
  signingKey: string;
  catalogue: CatalogueChoice;
  port?: number;
  standInPort?: number;
  /** Overrides of the server's settings. */
  settings?: Record<string, string>;
  getTime?: () => number;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** Starts the stand-ins, and the real server with its real clients pointed at them. */
export async function startStack(options: StackOptions) {
  const { databaseUrl, dataDirectory, catalogue, getTime = Date.now } = options;
  const port = options.port ?? (await findFreePort());
  const standInPort = options.standInPort ?? (await findFreePort());
  const serverUrl = `http://localhost:${port}`;
  const standInUrl = `http://127.0.0.1:${standInPort}`;

  const http = Fastify({ forceCloseConnections: true });
  await http.register(cors, { origin: LOOPBACK_ORIGIN });
  await http.register(formBody);
  const standInOptions = { http, standInUrl, serverUrl, dataDirectory, getTime };
  const standIns = {
    mangaUpdates: await createMangaUpdatesStandIn({ ...standInOptions, catalogue }),
    appleSignIn: await createAppleSignInStandIn(standInOptions),
    appStore: await createAppStoreStandIn(standInOptions),
    expoPush: await createExpoPushStandIn(standInOptions),
  };
  registerControlPage(http, Object.values(standIns));
  await http.listen({ host: '127.0.0.1', port: standInPort });

  const settings: Record<string, string> = {
    DATABASE_URL: databaseUrl,
    SESSION_SIGNING_KEY: options.signingKey,
    PUBLIC_URL: serverUrl,
    JOURNAL_DIRECTORY: path.join(dataDirectory, 'journal'),
    COVER_DIRECTORY: path.join(dataDirectory, 'covers'),
    RATE_LIMITS: 'off',
    LOG_LEVEL: 'warn',
    ...standIns.mangaUpdates.settings,
    ...standIns.appleSignIn.settings,
    ...standIns.appStore.settings,
    ...standIns.expoPush.settings,
    ...options.settings,
  };
  const config = parseConfig(settings);
  const server = await createServer(config, {
    getTime,
    ...standIns.mangaUpdates.createServices(config),
    ...standIns.appleSignIn.createServices(config),
    ...standIns.appStore.createServices(config),
    ...standIns.expoPush.createServices(config),
  });
  await server.app.listen({ host: 'localhost', port });

  return {
    ...server,
    db: server.context.db,
    standIns,
    settings,
    serverUrl,
    standInUrl,
    async close(): Promise<void> {
      await server.app.close();
      await http.close();
    },
  };
}
