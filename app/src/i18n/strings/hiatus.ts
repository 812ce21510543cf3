import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const hiatus = defineStrings({ en: {}, fr: {} });
