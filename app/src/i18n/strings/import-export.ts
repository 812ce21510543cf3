import { defineStrings } from '../define-strings.ts';

// SCAFFOLD
export const importExport = defineStrings({ en: {}, fr: {} });
