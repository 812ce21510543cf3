import type { StoreProduct } from '@tracker/app/src/platform/purchase-store.ts';
import { PRO_PRODUCT_IDS } from '@tracker/core/api/subscriptions';

export const TRIAL_DAY_COUNT = 7;

export function getPeriodDayCount(productId: string): number {
  return productId === PRO_PRODUCT_IDS.yearly ? 365 : 30;
}

/** The prices are invented; the real ones are set in App Store Connect. */
export function listProducts(isEligibleForTrial: boolean): StoreProduct[] {
  const trialDayCount = isEligibleForTrial ? TRIAL_DAY_COUNT : null;
  return [
    { id: PRO_PRODUCT_IDS.monthly, displayPrice: '$2.99', price: 2.99, trialDayCount },
    { id: PRO_PRODUCT_IDS.yearly, displayPrice: '$19.99', price: 19.99, trialDayCount },
  ];
}
