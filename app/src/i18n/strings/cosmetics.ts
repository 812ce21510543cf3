import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const cosmetics = defineStrings({ en: {}, fr: {} });
