import { randomBytes } from 'node:crypto';
import type { SessionResponse } from '@tracker/core/api/session';
import type { Server } from '@tracker/server/create-server';

export function createSecret(): string {
  return randomBytes(32).toString('hex');
}

/** An account whose requests go straight to the server's routes. */
export async function createReader({ app }: Pick<Server, 'app'>, secret = createSecret()) {
  const response = await app.inject({ method: 'POST', url: '/v1/sessions', body: { secret } });
  const { token, userId } = response.json<SessionResponse>();
  const headers = { authorization: `Bearer ${token}` };
  return {
    secret,
    token,
    userId,
    headers,
    sendRequest: (method: 'GET' | 'POST' | 'PUT' | 'DELETE', url: string, body?: object) =>
      app.inject({ method, url, body, headers }),
  };
}
