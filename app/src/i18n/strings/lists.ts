import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const lists = defineStrings({ en: {}, fr: {} });
