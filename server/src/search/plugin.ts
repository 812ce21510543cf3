import type { FeaturePlugin } from '../context.ts';

// SCAFFOLD
export const searchPlugin: FeaturePlugin = async () => {};
