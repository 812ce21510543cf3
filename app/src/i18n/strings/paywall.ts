import { defineStrings } from '../define-strings.ts';

export const paywall = defineStrings({ en: { title: 'Go Pro' }, fr: { title: 'Passez à Pro' } });
