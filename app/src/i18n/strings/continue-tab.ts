import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const continueTab = defineStrings({ en: {}, fr: {} });
