import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const profile = defineStrings({ en: {}, fr: {} });
