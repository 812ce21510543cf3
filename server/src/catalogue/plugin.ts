import type { FeaturePlugin } from '../context.ts';

// SCAFFOLD
export const cataloguePlugin: FeaturePlugin = async () => {};
