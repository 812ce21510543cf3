import { defineStrings } from '../define-strings.ts';

export const settings = defineStrings({
  en: {
    title: 'Settings',
    sections: {
      general: 'General',
      notifications: 'Notifications',
      subscription: 'Subscription',
      data: 'Import and export',
      about: 'About',
    },
    language: {
      title: 'Language',
      options: { system: 'Same as the device', en: 'English', fr: 'Français' },
    },
    displayName: {
      title: 'Display name',
      neutral: 'Reader',
      hint: 'Anyone with a link to one of your lists sees this name. Leave it empty to stay anonymous.',
    },
    terms: 'Terms of Use',
    privacy: 'Privacy Policy',
    linkFailed: 'That page could not be opened.',
    version: 'Version {{version}}',
    noAds: 'No ads. No ad tracking.',
    credits: {
      title: 'Credits',
      thanks: 'Thank you to the authors, artists and translators behind every chapter.',
      series: 'Series',
      mangaUpdates: 'Series data, follower counts and ratings come from MangaUpdates.',
      coversTitle: 'Covers and chapters',
      covers:
        'Covers belong to their creators and publishers. The app hosts no chapters: read them on the official platforms.',
      design: 'Type and icons',
      displayFont: 'Headings. By the Dela Gothic project, under the SIL Open Font License.',
      bodyFont: 'Text. By the Figtree project, under the SIL Open Font License.',
      icons: 'Icons. By the Lucide contributors, under the ISC License.',
      software: 'Open-source software',
      mitLicense: 'MIT License',
      publicDomain: 'Public domain',
    },
  },
  fr: {
    title: 'Réglages',
    sections: {
      general: 'Général',
      notifications: 'Notifications',
      subscription: 'Abonnement',
      data: 'Import et export',
      about: 'À propos',
    },
    language: {
      title: 'Langue',
      options: { system: 'Celle de l’appareil', en: 'English', fr: 'Français' },
    },
    displayName: {
      title: 'Nom affiché',
      neutral: 'Fan de webtoons',
      hint: 'Ce nom est visible de toute personne ayant le lien d’une de vos listes. Laissez-le vide pour rester anonyme.',
    },
    terms: 'Conditions d’utilisation',
    privacy: 'Politique de confidentialité',
    linkFailed: 'Impossible d’ouvrir cette page.',
    version: 'Version {{version}}',
    noAds: 'Sans publicité ni suivi publicitaire.',
    credits: {
      title: 'Crédits',
      thanks: 'Merci à celles et ceux qui écrivent, dessinent et traduisent chaque chapitre.',
      series: 'Séries',
      mangaUpdates:
        'Les fiches des séries, leur nombre de lecteurs et leurs notes viennent de MangaUpdates.',
      coversTitle: 'Couvertures et chapitres',
      covers:
        'Les couvertures appartiennent à leurs auteurs et éditeurs. L’app n’héberge aucun chapitre : lisez-les sur les plateformes officielles.',
      design: 'Polices et icônes',
      displayFont: 'Titres. Par le projet Dela Gothic, sous licence SIL Open Font.',
      bodyFont: 'Texte. Par le projet Figtree, sous licence SIL Open Font.',
      icons: 'Icônes. Par l’équipe de Lucide, sous licence ISC.',
      software: 'Logiciels libres',
      mitLicense: 'Licence MIT',
      publicDomain: 'Domaine public',
    },
  },
});
