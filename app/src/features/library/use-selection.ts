import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The multi-select mode of Library. `selectedIds` is null outside it. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    selectIds: (ids: readonly string[]) => setSelectedIds(new Set(ids)),
    endSelection: () => setSelectedIds(null),
    toggleId: (id: string) =>
      setSelectedIds((ids) => {
        const nextIds = new Set(ids);
        if (!nextIds.delete(id)) nextIds.add(id);
        return nextIds;
      }),
  };
}
