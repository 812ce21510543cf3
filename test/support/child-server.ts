import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { ROOT_DIRECTORY } from './web-build.ts';

const POLL_INTERVAL_MS = 100;

/** `command` must `exec` the server, so that signals reach it. Resolves once `/health` answers. */
export async function startChildServer(
  command: string,
  port: number,
  environment: Record<string, string | undefined>,
) {
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(command, {
    shell: true,
    cwd: ROOT_DIRECTORY,
    env: {
      ...environment,
      PATH: path.dirname(process.execPath),
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      PORT: String(port),
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit') as Promise<[number | null]>;

  while (
    !(await fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    await delay(POLL_INTERVAL_MS);
  }
  return {
    serverUrl: url,
    port,
    pid: child.pid as number,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
