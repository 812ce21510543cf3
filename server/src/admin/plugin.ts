import type { FeaturePlugin } from '../context.ts';

// SCAFFOLD
export const adminPlugin: FeaturePlugin = async () => {};
