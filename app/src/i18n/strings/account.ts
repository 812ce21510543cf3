import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const account = defineStrings({ en: {}, fr: {} });
