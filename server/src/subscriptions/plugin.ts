import type { FeaturePlugin } from '../context.ts';

// SCAFFOLD
export const subscriptionsPlugin: FeaturePlugin = async () => {};
