import { FREE_PLAN_LIMITS, MAX_SERIES_PER_LIST } from '../limits.ts';
import type { Plan } from '../plan.ts';

export function canCreateList(listCount: number, plan: Plan): boolean {
  return plan === 'pro' || listCount < FREE_PLAN_LIMITS.lists;
}

export function isListFull(seriesIds: readonly string[]): boolean {
  return seriesIds.length >= MAX_SERIES_PER_LIST;
}
