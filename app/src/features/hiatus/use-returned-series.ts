import { useNavigation } from '@react-navigation/native';
import type { Series } from '@tracker/core/catalogue/series';
import { isBackFromHiatus } from '@tracker/core/hiatus/rules';
import { findEntry, listEntries } from '@tracker/core/library/selectors';
import { useEffect, useState } from 'react';
import { shallow, useShallow } from 'zustand/shallow';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { usePreference } from '../../data/hooks/use-preference.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import type { Preference } from '../../data/preferences.ts';

/** The `returnedAt` that the reader dismissed, by series id. */
const DISMISSED_RETURNS: Preference<Record<string, Series['returnedAt']>> = {
  key: 'dismissed-returns',
  defaultValue: {},
};

function listReturns(seriesIds: string[], seriesById: ReadonlyMap<string, Series>): Series[] {
  return seriesIds
    .flatMap((id) => seriesById.get(id) ?? [])
    .filter(({ returnedAt }) => returnedAt !== null)
    .sort((first, second) => String(second.returnedAt).localeCompare(String(first.returnedAt)));
}

/**
 * The on-hold series that have ever returned. Once a chapter changes, the list is frozen until the
 * next visit: a row that appeared would move the items under the reader's thumb.
 */
function useOnHoldReturns(): Series[] {
  const { library, catalogue, services } = useRuntime();
  const navigation = useNavigation();
  const [returns, setReturns] = useState<Series[]>([]);
  useEffect(() => {
    let onHoldIds: string[] = [];
    let isFrozen = false;

    function updateReturns(): void {
      if (isFrozen) return;
      const current = listReturns(onHoldIds, catalogue.seriesStore.getState());
      setReturns((previous) => (shallow(previous, current) ? previous : current));
    }

    function scanLibrary(): void {
      isFrozen = false;
      onHoldIds = listEntries(library.getState(), 'on_hold').map(({ id }) => id);
      catalogue.loadSeries(onHoldIds).then(updateReturns, console.error);
    }

    scanLibrary();
    const unsubscribers = [
      navigation.addListener('focus', scanLibrary),
      services.subscribeToForeground(scanLibrary),
      catalogue.seriesStore.subscribe(updateReturns),
      library.stateStore.subscribe((state, previous) => {
        if (state.entries.size !== previous.entries.size) scanLibrary();
        else if (state.progress !== previous.progress) isFrozen = true;
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [library, catalogue, services, navigation]);
  return returns;
}

/** The on-hold series that are back from hiatus, latest return first. */
export function useReturnedSeries() {
  const [dismissedReturns, setDismissedReturns] = usePreference(DISMISSED_RETURNS);
  const candidates = useOnHoldReturns().filter(
    ({ id, returnedAt }) => returnedAt !== dismissedReturns[id],
  );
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
