import { useEffect, useState } from 'react';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import type { SyncStatus } from '../../data/sync/scheduler.ts';
import { getSyncReason } from './sync-appearance.ts';

const PENDING_DELAY_MS = 3_000;

/**
 * The sync status, without the brief `pending` that follows every edit: that one is reported only
 * once it has lasted `PENDING_DELAY_MS` past the last edit. So a tap does not render the header.
 */
export function useSettledSyncStatus(): SyncStatus {
  const { sync, library } = useRuntime();
  const [status, setStatus] = useState(sync.statusStore.getState);
  const shownReason = getSyncReason(status);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleUpdate = () => {
      clearTimeout(timer);
      const nextStatus = sync.statusStore.getState();
      const reason = getSyncReason(nextStatus);
      if (reason === shownReason) return;
      timer = setTimeout(() => setStatus(nextStatus), reason === 'pending' ? PENDING_DELAY_MS : 0);
    };
    scheduleUpdate();
    const unsubscribeFromStatus = sync.statusStore.subscribe(scheduleUpdate);
    const unsubscribeFromEdits = library.stateStore.subscribe(scheduleUpdate);
    return () => {
      clearTimeout(timer);
      unsubscribeFromStatus();
      unsubscribeFromEdits();
    };
  }, [sync, library, shownReason]);

  return status;
}
