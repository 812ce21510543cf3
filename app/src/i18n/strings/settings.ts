import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const settings = defineStrings({ en: {}, fr: {} });
