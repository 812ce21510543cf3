import { useTranslation } from 'react-i18next';
import useSWR, { useSWRConfig } from 'swr';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { configureChannels } from './configure-channels.ts';

const PERMISSION_KEY = 'push-permission';

/** It is read again on every return to the foreground, which may be from the system settings. */
export function usePushPermission() {
  const { pushNotifications } = useRuntime().services;
  return useSWR(PERMISSION_KEY, () => pushNotifications.getPermission(), {
    dedupingInterval: 0,
    focusThrottleInterval: 0,
  }).data;
}

/** Returns a function that shows the system prompt, if the system still allows it. */
export function usePermissionPrompt(): () => Promise<void> {
  const { t } = useTranslation();
  const { pushNotifications } = useRuntime().services;
  const { mutate } = useSWRConfig();
  return async () => {
    await configureChannels(pushNotifications, t);
    if ((await pushNotifications.getPermission()) !== 'requestable') return;
    await mutate(PERMISSION_KEY, pushNotifications.requestPermission(), { revalidate: false });
  };
}
