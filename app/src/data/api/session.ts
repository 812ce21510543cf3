import {
  ACCOUNT_DELETED,
  SECRET_REVOKED,
  sessionResponseSchema,
  type SessionResponse,
} from '@tracker/core/api/session';
import { createStore } from 'zustand/vanilla';
import type { DeviceServices } from '../../platform/device-services.ts';
import { ApiError } from './errors.ts';
import { sendHttpRequest, type HttpDependencies } from './http.ts';

const SECRET_BYTE_COUNT = 32;

export type SessionStatus =
  { state: 'unknown' } | { state: 'active'; userId: string } | { state: 'revoked' };

type SessionDependencies = HttpDependencies &
  Pick<DeviceServices, 'secretStore' | 'getRandomBytes'>;

export type SessionManager = ReturnType<typeof createSessionManager>;

export function createSessionManager(
  dependencies: SessionDependencies,
  clearLocalData: () => Promise<void>,
) {
  const { secretStore, getRandomBytes } = dependencies;
  const statusStore = createStore<SessionStatus>(() => ({ state: 'unknown' }));
  let pendingSession: Promise<SessionResponse> | null = null;
  let currentToken: string | null = null;

  async function createSecret(): Promise<string> {
    const bytes = getRandomBytes(SECRET_BYTE_COUNT);
    const secret = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    // Stored before its first use, so that a lost response cannot orphan the account.
    await secretStore.writeSecret(secret);
    return secret;
  }

  async function handleRefusal(error: ApiError): Promise<void> {
    if (error.code === SECRET_REVOKED) statusStore.setState({ state: 'revoked' }, true);
    if (error.code === ACCOUNT_DELETED) {
      // In this order, an interruption repeats the wipe and never uploads the deleted library.
      await clearLocalData();
      await createSecret();
      statusStore.setState({ state: 'unknown' }, true);
    }
  }

  async function openSession(): Promise<SessionResponse> {
    try {
      const secret = (await secretStore.readSecret()) ?? (await createSecret());
      const session = await sendHttpRequest(dependencies, {
        method: 'POST',
        path: '/v1/sessions',
        body: { secret },
        schema: sessionResponseSchema,
      });
      currentToken = session.token;
      statusStore.setState({ state: 'active', userId: session.userId }, true);
      return session;
    } catch (error) {
      if (error instanceof ApiError) await handleRefusal(error);
      throw error;
    }
  }

  return {
    statusStore,

    /** Concurrent callers share one request. */
    getSession(): Promise<SessionResponse> {
      pendingSession ??= openSession().catch((error: unknown) => {
        pendingSession = null;
        throw error;
      });
      return pendingSession;
    },

    /** Makes the next `getSession` present the secret again, unless `token` is already replaced. */
    discardToken(token: string): void {
      if (token !== currentToken) return;
      currentToken = null;
      pendingSession = null;
    },

    /** Moves to a new anonymous account; the next sync uploads the whole library to it. */
    async replaceSecret(): Promise<void> {
      await createSecret();
      currentToken = null;
      pendingSession = null;
      statusStore.setState({ state: 'unknown' }, true);
    },
  };
}
