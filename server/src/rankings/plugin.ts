import type { FeaturePlugin } from '../context.ts';

// SCAFFOLD
export const rankingsPlugin: FeaturePlugin = async () => {};
