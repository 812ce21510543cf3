import {
  ACCOUNT_DELETED,
  SECRET_REVOKED,
  sessionResponseSchema,
  type SessionResponse,
} from '@tracker/core/api/session';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { DeviceServices } from '../../platform/device-services.ts';
import { ApiError } from './errors.ts';
import { sendHttpRequest, type HttpDependencies } from './http.ts';

const SECRET_BYTE_COUNT = 32;

/** `deleted` lasts from the wipe until the new account's first session. */
type SessionStatus =
  { state: 'active'; userId: string } | { state: 'unknown' | 'revoked' | 'deleted' };

type SessionDependencies = HttpDependencies &
  Pick<DeviceServices, 'secretStore' | 'getRandomBytes'>;

/** `request`: this device deleted the account. `refusal`: the server answered 410 to its secret. */
type WipeCause = 'request' | 'refusal';

export type SessionManager = ReturnType<typeof createSessionManager>;

export function createSessionManager(
  dependencies: SessionDependencies,
  clearLocalData: (cause: WipeCause) => Promise<void>,
) {
  const { secretStore, getRandomBytes } = dependencies;
  const statusStore = createStore<SessionStatus>(() => ({ state: 'unknown' }));
  // Serializes uses of the secret, so that a late refusal never applies to its replacement.
  const runExclusive = pLimit(1);
  let currentSession: SessionResponse | null = null;
  let pendingSession: Promise<SessionResponse> | null = null;
  let nextSecret: string | null = null;

  function getNextSecret(): string {
    nextSecret ??= Array.from(getRandomBytes(SECRET_BYTE_COUNT), (byte) =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
    return nextSecret;
  }

  async function storeNextSecret(): Promise<string> {
    const secret = getNextSecret();
    await secretStore.writeSecret(secret);
    nextSecret = null;
    currentSession = null;
    return secret;
  }

  function requestSession(secret: string): Promise<SessionResponse> {
    return sendHttpRequest(dependencies, {
      method: 'POST',
      path: '/v1/sessions',
      body: { secret },
      schema: sessionResponseSchema,
    });
  }

  async function wipeDevice(cause: WipeCause): Promise<void> {
    // In this order, an interruption repeats the wipe and never uploads the deleted library.
    await clearLocalData(cause);
    await storeNextSecret();
    statusStore.setState({ state: 'deleted' }, true);
  }

  async function handleRefusal({ code }: ApiError): Promise<void> {
    if (code === SECRET_REVOKED) statusStore.setState({ state: 'revoked' }, true);
    if (code === ACCOUNT_DELETED) await wipeDevice('refusal');
  }

  async function openSession(): Promise<SessionResponse> {
    // Stored before its first use, so that a lost response cannot orphan the account.
    const secret = (await secretStore.readSecret()) ?? (await storeNextSecret());
    try {
      currentSession = await requestSession(secret);
    } catch (error) {
      if (error instanceof ApiError) await handleRefusal(error);
      throw error;
    }
    statusStore.setState({ state: 'active', userId: currentSession.userId }, true);
    return currentSession;
  }

  return {
    statusStore,

    /** Concurrent callers share one request. */
    async getSession(): Promise<SessionResponse> {
      if (currentSession) return currentSession;
      pendingSession ??= runExclusive(openSession).finally(() => {
        pendingSession = null;
      });
      return pendingSession;
    },

    /** Makes the next `getSession` present the secret again, unless `token` is already replaced. */
    discardToken(token: string): void {
      if (token === currentSession?.token) currentSession = null;
    },

    /**
     * Opens a session on the empty account that `replaceSecret` would move to, without moving.
     * A revoked device signs in through it, so that a failed attempt changes nothing.
     */
    openProvisionalSession: () => requestSession(getNextSecret()),

    /** Moves to a new anonymous account; the next sync uploads the whole library to it. */
    replaceSecret: () =>
      runExclusive(async () => {
        await storeNextSecret();
        statusStore.setState({ state: 'unknown' }, true);
      }),

    /** Erases the local data of a deleted account and moves to a new one. */
    wipeDevice: () => runExclusive(() => wipeDevice('request')),
  };
}
