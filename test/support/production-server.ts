import { findFreePort } from '../../dev/stack/ports.ts';
import type { Stack } from '../../dev/stack/start-stack.ts';
import manifest from '../../package.json' with { type: 'json' };
import { startChildServer } from './child-server.ts';

interface ProductionServerOptions {
  port?: number;
  settings?: Record<string, string>;
}

/**
 * Runs the production entry point in its own process, on the database and stand-ins of `stack`.
 * Apple features are off, because a production server refuses their stand-ins.
 */
export async function startProductionServer(
  stack: Pick<Stack, 'settings' | 'standIns'>,
  options: ProductionServerOptions = {},
) {
  const port = options.port ?? (await findFreePort());
  const appleSettings = {
    ...stack.standIns.appleSignIn.settings,
    ...stack.standIns.appStore.settings,
  };
  const sharedSettings = Object.entries(stack.settings).filter(
    ([name]) => !(name in appleSettings),
  );
  return startChildServer(manifest.scripts.start, port, {
    ...Object.fromEntries(sharedSettings),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    LOG_LEVEL: undefined,
    ...options.settings,
  });
}
