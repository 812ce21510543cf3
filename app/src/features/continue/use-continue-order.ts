import { useFocusEffect } from '@react-navigation/native';
import type { ContinueSort } from '@tracker/core/library/continue-sort';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { createContinueOrder } from './continue-order.ts';

/** Sorts when the screen gains focus, when the app returns to the foreground, and on a new `sort`. */
export function useContinueOrder(sort: ContinueSort) {
  const runtime = useRuntime();
  const [order] = useState(() => createContinueOrder(runtime, sort));
  useFocusEffect(
    useCallback(() => {
      order.sortAgain(sort);
      const unsubscribeFromChanges = order.subscribeToChanges();
      const unsubscribeFromForeground = runtime.services.subscribeToForeground(() =>
        order.sortAgain(sort),
      );
      return () => {
        unsubscribeFromChanges();
        unsubscribeFromForeground();
      };
    }, [order, runtime, sort]),
  );
  return { ids: useStore(order.idsStore), lockOrder: order.lockOrder };
}
