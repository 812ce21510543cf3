import { useNavigation } from '@react-navigation/native';
import type { Series } from '@tracker/core/catalogue/series';
import { isBackFromHiatus } from '@tracker/core/hiatus/rules';
import { findEntry, listEntries } from '@tracker/core/library/selectors';
import { useEffect, useState } from 'react';
import { shallow, useShallow } from 'zustand/shallow';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { usePreference } from '../../data/hooks/use-preference.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { useSeriesMap } from '../../data/hooks/use-series.ts';
import type { Preference } from '../../data/preferences.ts';

/** The `returnedAt` that the reader dismissed, by series id. */
const DISMISSED_RETURNS: Preference<Record<string, Series['returnedAt']>> = {
  key: 'dismissed-returns',
  defaultValue: {},
};

/** It scans the library on focus, on foreground and when entries are added, but not on a +1 tap. */
function useOnHoldSeriesIds(): string[] {
  const { library, services } = useRuntime();
  const navigation = useNavigation();
  const [seriesIds, setSeriesIds] = useState<string[]>([]);
  useEffect(() => {
    const scanLibrary = () => {
      const ids = listEntries(library.getState(), 'on_hold').map(({ id }) => id);
      setSeriesIds((previousIds) => (shallow(previousIds, ids) ? previousIds : ids));
    };
    scanLibrary();
    const unsubscribers = [
      navigation.addListener('focus', scanLibrary),
      services.subscribeToForeground(scanLibrary),
      library.stateStore.subscribe((state, previous) => {
        if (state.entries.size !== previous.entries.size) scanLibrary();
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [library, services, navigation]);
  return seriesIds;
}

/** The on-hold series that are back from hiatus, latest return first. */
export function useReturnedSeries() {
  const onHoldIds = useOnHoldSeriesIds();
  const seriesById = useSeriesMap(onHoldIds);
  const [dismissedReturns, setDismissedReturns] = usePreference(DISMISSED_RETURNS);
  const candidates = onHoldIds
    .flatMap((id) => seriesById.get(id) ?? [])
    .filter(({ id, returnedAt }) => returnedAt !== null && returnedAt !== dismissedReturns[id])
    .sort((first, second) => String(second.returnedAt).localeCompare(String(first.returnedAt)));
  const returnedSeries = useLibrary(
    useShallow((state) =>
      candidates.filter((series) => isBackFromHiatus(series, findEntry(state, series.id))),
    ),
  );
  return {
    returnedSeries,
    dismissReturn: ({ id, returnedAt }: Series) =>
      setDismissedReturns({ ...dismissedReturns, [id]: returnedAt }),
  };
}
