import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const syncStatus = defineStrings({ en: {}, fr: {} });
