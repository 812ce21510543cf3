import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const topFive = defineStrings({ en: {}, fr: {} });
