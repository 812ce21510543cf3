import { useFocusEffect } from '@react-navigation/native';
import { getLocalDay, type DailyActivity } from '@tracker/core/profile/activity';
import { useCallback, useState } from 'react';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { readDailyActivity } from './read-daily-activity.ts';

/** Reads the activity while the screen is focused. `activity` is null until the first result. */
export function useDailyActivity() {
  const { library, services } = useRuntime();
  const [activity, setActivity] = useState<DailyActivity | null>(null);
  const [today, setToday] = useState(() => getLocalDay(library.getTime()));
  const [hasFailed, setHasFailed] = useState(false);

  const reloadActivity = useCallback(() => {
    setToday(getLocalDay(library.getTime()));
    setHasFailed(false);
    library.runQuery(readDailyActivity).then(setActivity, (error) => {
      console.warn(error);
      setHasFailed(true);
    });
  }, [library]);

  useFocusEffect(
    useCallback(() => {
      reloadActivity();
      const unsubscribeFromForeground = services.subscribeToForeground(reloadActivity);
      const unsubscribeFromLibrary = library.stateStore.subscribe((state, previousState) => {
        if (state.progress !== previousState.progress) reloadActivity();
      });
      return () => {
        unsubscribeFromForeground();
        unsubscribeFromLibrary();
      };
    }, [library, services, reloadActivity]),
  );

  return { activity, today, hasFailed, reloadActivity };
}
