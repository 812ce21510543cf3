import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

async function probePort(port: number, host?: string): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export async function isPortFree(port: number): Promise<boolean> {
  try {
    // On macOS a wildcard bind succeeds beside a loopback one, so both are probed.
    await probePort(port);
    await probePort(port, '127.0.0.1');
    return true;
  } catch {
    return false;
  }
}
