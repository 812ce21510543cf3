import { spawn } from 'node:child_process';
import { hash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { CommandError } from '@tracker/server/command-error';
import { runCommand } from '@tracker/server/run-command';
import closeWithGrace from 'close-with-grace';
import { prepareDevCatalogue, reportCatalogueProgress } from './mangaupdates/dev-catalogue.ts';
import { rebaseCoverUrls } from './mangaupdates/rebase-cover-urls.ts';
import { createDevModerator } from './moderator.ts';
import { isPortFree } from './stack/ports.ts';
import { startStack, type Stack } from './stack/start-stack.ts';

// Stored cover URLs hold the stand-in's port, so it stays the same between runs.
const STAND_IN_PORT_OFFSET = 1_000;

async function readFreePort(name: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[name] || defaultPort);
  if (await isPortFree(port)) return port;
  throw new CommandError(
    `Port ${port} is in use. Stop what uses it, or run: ${name}=${port + 1} npm run dev`,
  );
}

async function readOrCreateSigningKey(dataDirectory: string): Promise<string> {
  const keyPath = path.join(dataDirectory, 'signing-key');
  await mkdir(dataDirectory, { recursive: true });
  if (!existsSync(keyPath)) await writeFile(keyPath, randomBytes(32).toString('base64'));
  return readFile(keyPath, 'utf8');
}

function startExpo(port: number, { serverUrl, standInUrl }: Stack) {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [expoCli, 'start', '--web', '--localhost', '--port', String(port)],
    {
      cwd: import.meta.dirname,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        EXPO_PUBLIC_STAND_IN_URL: standInUrl,
      },
    },
  );
}

await runCommand(async () => {
  const port = await readFreePort('PORT', 3000);
  const appPort = await readFreePort('APP_PORT', 8081);
  const standInPort = await readFreePort('STAND_IN_PORT', port + STAND_IN_PORT_OFFSET);
  const { catalogue, databaseUrl } = await prepareDevCatalogue();
  const dataDirectory = path.join(
    import.meta.dirname,
    '../.data',
    hash('sha1', databaseUrl).slice(0, 8),
  );
  const stack = await startStack({
    databaseUrl,
    dataDirectory,
    signingKey: await readOrCreateSigningKey(dataDirectory),
    catalogue,
    port,
    standInPort,
    settings: { CORS_ORIGINS: `http://localhost:${appPort},http://127.0.0.1:${appPort}` },
  });
  await rebaseCoverUrls(stack);
  const moderator = await createDevModerator(stack.db);

  const expo = startExpo(appPort, stack);
  const { close } = closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) console.error(err);
    expo.off('exit', close).kill();
    await stack.close();
  });
  expo.once('exit', close);

  console.log(`
  App                http://localhost:${appPort}
  API                ${stack.serverUrl}/openapi.json
  Moderator site     ${stack.serverUrl}/admin (${moderator.username} / ${moderator.password})
  Stand-in controls  ${stack.standInUrl}
`);
  reportCatalogueProgress(stack.serverUrl);
});
