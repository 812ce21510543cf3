import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const DISMISSAL_DELAY_MS = 100;
const PRESENTATION_TIMEOUT_MS = 1_000;

let mountedModalCount = 0;

function registerModal(): () => void {
  mountedModalCount += 1;
  return () => {
    mountedModalCount -= 1;
  };
}

/**
 * UIKit ignores a presentation while another is in progress. React Native does not retry, and the
 * unpresented Modal blocks every touch. So on iOS a Modal that replaces another waits for the
 * dismissal, and one that never calls `onShow` is mounted again.
 *
 * `attemptCount` is the Modal's key; at 0 the Modal must not be rendered.
 */
export function useModalPresentation() {
  const isIos = Platform.OS === 'ios';
  const [attemptCount, setAttemptCount] = useState(() => (isIos && mountedModalCount > 0 ? 0 : 1));
  const [isPending, setIsPending] = useState(isIos);

  useEffect(() => registerModal(), []);

  useEffect(() => {
    if (!isPending) return;
    const delayMs =
      attemptCount === 0 ? DISMISSAL_DELAY_MS : attemptCount * PRESENTATION_TIMEOUT_MS;
    const timer = setTimeout(() => setAttemptCount(attemptCount + 1), delayMs);
    return () => clearTimeout(timer);
  }, [isPending, attemptCount]);

  return { attemptCount, onShow: () => setIsPending(false) };
}
