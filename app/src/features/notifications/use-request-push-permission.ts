import { getProfile } from '@tracker/core/library/selectors';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import type { Preference } from '../../data/preferences.ts';
import { usePermissionPrompt } from './use-push-permission.ts';

const HAS_PROMPTED: Preference<boolean> = { key: 'has-prompted-for-push', defaultValue: false };

/** Call the result after a series is put on hold. It prompts at most once on a device. */
export function useRequestPushPermission(): () => void {
  const { library, preferences } = useRuntime();
  const showPermissionPrompt = usePermissionPrompt();
  return () => {
    const { notificationsOn } = getProfile(library.getState());
    if (!notificationsOn || preferences.getValue(HAS_PROMPTED)) return;
    preferences.setValue(HAS_PROMPTED, true).then(showPermissionPrompt).catch(console.warn);
  };
}
