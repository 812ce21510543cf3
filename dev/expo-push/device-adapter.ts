import type {
  PushNotifications,
  PushPermission,
} from '@tracker/app/src/platform/push-notifications.ts';
import { showPushBanner } from './push-banner.ts';
import type { Delivery } from './push-service.ts';

const TOKEN_KEY = 'stand-in-push-token';
const SHOWN_UNTIL_KEY = 'stand-in-push-shown-until';
const POLL_INTERVAL_MS = 1_000;

function getOrCreateToken(): string {
  const token = localStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${crypto.randomUUID()}]`;
  localStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** A browser as a phone. It grants every request, unless the control page blocks notifications. */
export function createStandInPushNotifications(standInUrl: string): PushNotifications {
  /** Resolves to null offline. */
  function fetchJson<Result>(path: string): Promise<Result | null> {
    return fetch(`${standInUrl}/expo-push/${path}`)
      .then((response) => response.json() as Promise<Result>)
      .catch(() => null);
  }

  async function getPermission(): Promise<PushPermission> {
    const systemSettings = await fetchJson<{ isBlocked: boolean }>('system-settings');
    if (systemSettings?.isBlocked) return 'blocked';
    return localStorage.getItem(TOKEN_KEY) ? 'granted' : 'requestable';
  }

  async function showNewPushes(onTap: (data: unknown) => void): Promise<void> {
    const token = localStorage.getItem(TOKEN_KEY);
    if (!token) return;
    const pushes = await fetchJson<Delivery[]>(`deliveries?token=${encodeURIComponent(token)}`);
    const shownUntil = Number(localStorage.getItem(SHOWN_UNTIL_KEY));
    for (const push of pushes?.filter(({ deliveredAt }) => deliveredAt > shownUntil) ?? []) {
      localStorage.setItem(SHOWN_UNTIL_KEY, String(push.deliveredAt));
      showPushBanner(push, () => onTap(push.data));
    }
  }

  return {
    configureChannels: async () => {},
    getPermission,
    requestPermission() {
      getOrCreateToken();
      return getPermission();
    },
    async openSystemSettings() {
      window.open(`${standInUrl}/#expo-push`);
    },
    getToken: async () => getOrCreateToken(),
    subscribeToTokens: () => () => {},
    subscribeToTaps(listener) {
      const timer = setInterval(() => void showNewPushes(listener), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
