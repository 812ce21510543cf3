import { expect, test } from 'vitest';
import { createEmptyRecord, PROFILE_ID } from '../sync/records.ts';
import {
  ANIMATION_IDS,
  BANNER_IDS,
  FRAME_IDS,
  getAppearance,
  isAvailableOnPlan,
} from './appearance.ts';

const PRO_CHOICES = { bannerId: 'moon-duel', frameId: 'laurel', animationId: 'petals' };
const DEFAULT_APPEARANCE = {
  bannerId: 'chapter-one',
  frameId: null,
  animationId: null,
  title: null,
};

function createState(profileFields, unlockedIds = []) {
  return {
    profiles: new Map([
      [PROFILE_ID, { ...createEmptyRecord('profiles', PROFILE_ID), ...profileFields }],
    ]),
    unlocks: new Map(unlockedIds.map((id) => [id, createEmptyRecord('unlocks', id)])),
  };
}

test('the free plan has three banners, and no frame or animation', () => {
  const freeIds = [...BANNER_IDS, ...FRAME_IDS, ...ANIMATION_IDS].filter((id) =>
    isAvailableOnPlan(id, 'free'),
  );

  expect(freeIds).toEqual(['chapter-one', 'plum-blossom', 'rooftop']);
});

test('Pro shows the stored choices', () => {
  expect(getAppearance(createState(PRO_CHOICES), 'pro')).toMatchObject(PRO_CHOICES);
});

test('Pro choices revert to the defaults on the free plan', () => {
  expect(getAppearance(createState(PRO_CHOICES), 'free')).toEqual(DEFAULT_APPEARANCE);
});

test('ids from a newer version of the app fall back to the defaults', () => {
  const state = createState(
    { bannerId: 'new', frameId: 'new', animationId: 'new', titleId: 'new' },
    ['new'],
  );

  expect(getAppearance(state, 'pro')).toEqual(DEFAULT_APPEARANCE);
});

test('an unlocked title shows on the free plan', () => {
  expect(getAppearance(createState({ titleId: 'awakened' }, ['awakened']), 'free').title.id).toBe(
    'awakened',
  );
});

test('a locked title does not show', () => {
  expect(getAppearance(createState({ titleId: 'awakened' }), 'pro').title).toBeNull();
});
