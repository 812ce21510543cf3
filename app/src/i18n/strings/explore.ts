import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const explore = defineStrings({ en: {}, fr: {} });
