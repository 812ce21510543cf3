import { getTopFive, type TopFiveSlots } from '@tracker/core/profile/top-five';
import { useShallow } from 'zustand/react/shallow';
import { useLibrary } from '../../data/hooks/use-library.ts';

export function useTopFive(): TopFiveSlots {
  return useLibrary(useShallow(getTopFive));
}
