import { useNavigation } from '@react-navigation/native';
import { findEntry, getChapter, getProfile } from '@tracker/core/library/selectors';
import type { LibraryState } from '@tracker/core/library/state';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from './use-runtime.ts';

/** Re-renders when the result changes by identity, so `selector` must not build a new object. */
export function useLibrary<Value>(selector: (state: LibraryState) => Value): Value {
  return useStore(useRuntime().library.stateStore, selector);
}

/** The whole state, updated only while the screen is focused: hidden screens cost a tap nothing. */
export function useFocusedLibraryState(): LibraryState {
  const { stateStore } = useRuntime().library;
  const navigation = useNavigation();
  const [state, setState] = useState(stateStore.getState);
  useEffect(() => {
    const refreshState = () => {
      if (navigation.isFocused()) setState(stateStore.getState());
    };
    refreshState();
    const unsubscribeFromStore = stateStore.subscribe(refreshState);
    const unsubscribeFromFocus = navigation.addListener('focus', refreshState);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromFocus();
    };
  }, [navigation, stateStore]);
  return state;
}

export function useEntry(seriesId: string) {
  return useLibrary((state) => findEntry(state, seriesId));
}

export function useChapter(seriesId: string): number {
  return useLibrary((state) => getChapter(state, seriesId));
}

export function useProfile() {
  return useLibrary(getProfile);
}

export function usePlan() {
  const { library } = useRuntime();
  return useStore(library.checkpointStore, () => library.getPlan());
}
