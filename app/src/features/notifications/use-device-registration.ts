import type { PushDevice } from '@tracker/core/api/notifications';
import { useEffect } from 'react';
import useSWR from 'swr';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { useLanguage } from '../../i18n/use-formatters.ts';
import { usePushPermission } from './use-push-permission.ts';

const REFRESH_INTERVAL_MS = 3_600_000;
// SWR also retries a failure with backoff, and on reconnect.
const SWR_OPTIONS = { dedupingInterval: 0, focusThrottleInterval: REFRESH_INTERVAL_MS };

function usePushToken(): string | undefined {
  const { pushNotifications } = useRuntime().services;
  const isGranted = usePushPermission() === 'granted';
  const { data: token, mutate } = useSWR(
    isGranted ? 'push-token' : null,
    () => pushNotifications.getToken(),
    SWR_OPTIONS,
  );
  useEffect(() => {
    if (!isGranted) return;
    return pushNotifications.subscribeToTokens(
      (newToken) => void mutate(newToken, { revalidate: false }),
    );
  }, [isGranted, pushNotifications, mutate]);
  return token;
}

/** Registers at each launch, and again when the token, the account or the language changes. */
export function useDeviceRegistration(): void {
  const { api, session } = useRuntime();
  const token = usePushToken();
  const language = useLanguage();
  const userId = useStore(session.statusStore, (status) =>
    status.state === 'active' ? status.userId : null,
  );
  useSWR(
    token && userId ? { path: '/v1/push-device', token, language, userId } : null,
    (key) => {
      const body: PushDevice = {
        token: key.token,
        language: key.language,
        utcOffsetMinutes: -new Date().getTimezoneOffset(),
      };
      return api.sendRequest({ method: 'PUT', path: key.path, body, schema: z.null() });
    },
    SWR_OPTIONS,
  );
}
