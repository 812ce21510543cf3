import type { Server } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 100;
const DRAIN_TIMEOUT_MS = 8_000;

/** `server.close()` ends only the connections that are idle at that moment, and waits for the rest. */
export function drainConnections(server: Server): void {
  if (!server.listening) return;
  const interval = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  server.once('close', () => {
    clearInterval(interval);
    clearTimeout(timeout);
  });
}
