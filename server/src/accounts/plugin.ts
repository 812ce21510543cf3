import type { FeaturePlugin } from '../context.ts';

// SCAFFOLD
export const accountsPlugin: FeaturePlugin = async () => {};
