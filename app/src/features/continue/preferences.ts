import type { ContinueSort } from '@tracker/core/library/continue-sort';
import type { Preference } from '../../data/preferences.ts';

export const CONTINUE_LAYOUTS = ['mosaic', 'cards', 'shelf'] as const;
export type ContinueLayout = (typeof CONTINUE_LAYOUTS)[number];

export const LAYOUT_PREFERENCE: Preference<ContinueLayout> = {
  key: 'continue.layout',
  defaultValue: 'cards',
};

export const SORT_PREFERENCE: Preference<ContinueSort> = {
  key: 'continue.sort',
  defaultValue: 'updated',
};
