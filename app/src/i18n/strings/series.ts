import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const series = defineStrings({ en: {}, fr: {} });
