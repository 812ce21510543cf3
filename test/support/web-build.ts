import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Runs the Expo CLI in the `app` or the `dev` project, and returns its standard output. */
export async function runExpo(
  project: 'app' | 'dev',
  args: string[],
  environment: Record<string, string> = {},
) {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { stdout } = await promisify(execFile)(process.execPath, [expoCli, ...args], {
    cwd: path.join(ROOT_DIRECTORY, project),
    maxBuffer: 64 * 1024 * 1024,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...environment,
    },
  });
  return stdout;
}

/** Serves an exported single-page app on a loopback port. */
export async function serveWebBuild(directory: string) {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: directory });
  server.setNotFoundHandler((_, reply) => reply.code(200).sendFile('index.html'));
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => server.close() };
}
