import {
  BILLING_PERIODS,
  PRO_PRODUCT_IDS,
  type BillingPeriod,
} from '@tracker/core/api/subscriptions';
import type { StoreProduct } from '../../platform/purchase-store.ts';

export interface Offer extends StoreProduct {
  billingPeriod: BillingPeriod;
  /** Against twelve monthly payments, rounded down; 0 if there is no saving. */
  savingPercent: number;
}

function computeSavingPercent(yearly: StoreProduct, monthly: StoreProduct | undefined): number {
  if (!yearly.price || !monthly?.price) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearly.price) / (12 * monthly.price)));
}

/** One offer for each Pro product that the store returned, yearly first. */
export function createOffers(products: readonly StoreProduct[]): Offer[] {
  const findProduct = (period: BillingPeriod) =>
    products.find(({ id }) => id === PRO_PRODUCT_IDS[period]);
  return BILLING_PERIODS.flatMap((billingPeriod) => {
    const product = findProduct(billingPeriod);
    if (!product) return [];
    const savingPercent =
      billingPeriod === 'yearly' ? computeSavingPercent(product, findProduct('monthly')) : 0;
    return { ...product, billingPeriod, savingPercent };
  });
}
