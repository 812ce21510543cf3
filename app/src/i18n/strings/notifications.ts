import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const notifications = defineStrings({ en: {}, fr: {} });
