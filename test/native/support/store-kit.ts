import { PRO_PRODUCT_IDS } from '@tracker/core/api/subscriptions';

export const PURCHASE = { id: '1001', productId: PRO_PRODUCT_IDS.yearly, purchaseToken: 'a.b.c' };

/** A subscription with a one-week free trial, as expo-iap describes it. */
export function buildProduct(id, price) {
  return {
    id,
    price,
    displayPrice: `€${price}`,
    subscriptionGroupIdIOS: 'group-1',
    introductoryPricePaymentModeIOS: 'free-trial',
    subscriptionOffers: [{ type: 'introductory', period: { unit: 'week', value: 1 } }],
  };
}
