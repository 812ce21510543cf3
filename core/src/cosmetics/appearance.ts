import { getProfile } from '../library/selectors.ts';
import type { LibraryState } from '../library/state.ts';
import type { Plan } from '../plan.ts';
import { TITLES, type Title } from './titles.ts';

// Ids are stored in synced records and never change.
const DEFAULT_BANNER_ID = 'chapter-one';
const FREE_BANNER_IDS = [DEFAULT_BANNER_ID, 'plum-blossom', 'rooftop'] as const;
export const BANNER_IDS = [
  ...FREE_BANNER_IDS,
  'dungeon-gate',
  'moon-duel',
  'villainess-ball',
  'endless-tower',
  'lantern-festival',
  'immortal-peaks',
  'second-life',
  'demon-castle',
  'star-whale',
] as const;
export const FRAME_IDS = ['laurel', 'magic-circle', 'roses', 'aura', 'horns', 'frost'] as const;
export const ANIMATION_IDS = ['petals', 'embers', 'meteors', 'sparkles'] as const;

export type BannerId = (typeof BANNER_IDS)[number];
export type FrameId = (typeof FRAME_IDS)[number];
export type AnimationId = (typeof ANIMATION_IDS)[number];

export interface Appearance {
  bannerId: BannerId;
  frameId: FrameId | null;
  animationId: AnimationId | null;
  title: Title | null;
}

export function isAvailableOnPlan(id: BannerId | FrameId | AnimationId, plan: Plan): boolean {
  return plan === 'pro' || FREE_BANNER_IDS.some((freeId) => freeId === id);
}

/**
 * The stored choices, with the default in place of an unknown id or one that `plan` lacks.
 * A lapse writes nothing, so the choices return with Pro.
 */
export function getAppearance(
  state: Pick<LibraryState, 'profiles' | 'unlocks'>,
  plan: Plan,
): Appearance {
  const { bannerId, frameId, animationId, titleId } = getProfile(state);
  return {
    bannerId:
      BANNER_IDS.find((id) => id === bannerId && isAvailableOnPlan(id, plan)) ?? DEFAULT_BANNER_ID,
    frameId: FRAME_IDS.find((id) => id === frameId && isAvailableOnPlan(id, plan)) ?? null,
    animationId:
      ANIMATION_IDS.find((id) => id === animationId && isAvailableOnPlan(id, plan)) ?? null,
    title: TITLES.find(({ id }) => id === titleId && state.unlocks.has(id)) ?? null,
  };
}
