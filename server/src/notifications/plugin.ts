import type { FeaturePlugin } from '../context.ts';

// SCAFFOLD
export const notificationsPlugin: FeaturePlugin = async () => {};
