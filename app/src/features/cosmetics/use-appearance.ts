import { getAppearance, type Appearance } from '@tracker/core/cosmetics/appearance';
import { useLibrary, usePlan } from '../../data/hooks/use-library.ts';

export function useAppearance(): Appearance {
  const profiles = useLibrary((state) => state.profiles);
  const unlocks = useLibrary((state) => state.unlocks);
  const plan = usePlan();
  return getAppearance({ profiles, unlocks }, plan);
}
