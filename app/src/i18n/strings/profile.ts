import { defineStrings } from '../define-strings.ts';

export const profile = defineStrings({
  en: {
    links: { titles: 'Titles', banners: 'Banners', lists: 'Lists', settings: 'Settings' },
  },
  fr: {
    links: { titles: 'Titres', banners: 'Bannières', lists: 'Listes', settings: 'Réglages' },
  },
});
