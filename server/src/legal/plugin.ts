import type { FeaturePlugin } from '../context.ts';

// SCAFFOLD
export const legalPlugin: FeaturePlugin = async () => {};
