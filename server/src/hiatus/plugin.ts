import type { FeaturePlugin } from '../context.ts';

// SCAFFOLD
export const hiatusPlugin: FeaturePlugin = async () => {};
