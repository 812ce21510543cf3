import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const customSeries = defineStrings({ en: {}, fr: {} });
