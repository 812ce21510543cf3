import type { FeaturePlugin } from '../context.ts';

// SCAFFOLD
export const listsPlugin: FeaturePlugin = async () => {};
