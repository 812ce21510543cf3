import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const library = defineStrings({ en: {}, fr: {} });
