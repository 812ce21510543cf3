import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const search = defineStrings({ en: {}, fr: {} });
