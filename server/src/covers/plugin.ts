import type { FeaturePlugin } from '../context.ts';

// SCAFFOLD
export const coversPlugin: FeaturePlugin = async () => {};
