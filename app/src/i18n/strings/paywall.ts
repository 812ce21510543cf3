import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const paywall = defineStrings({ en: {}, fr: {} });
