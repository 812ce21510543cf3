import { defineStrings } from '../define-strings.ts';

export const search = defineStrings({
  en: {
    label: 'Search series',
    prompt: {
      title: 'Any name will do',
      message:
        'Type two letters or more: the English title, the original one, or just the initials. Typos are fine.',
    },
    limited: {
      title: 'Limited results',
      message: 'We can’t reach the server, so these come from the catalogue on this device.',
    },
    empty: { title: 'No series found', message: 'Try another of its names, or fewer words.' },
    searchCatalogue: 'Search the catalogue',
    failed: 'The search didn’t work',
    add: 'Add {{title}} to your library',
    added: '{{title}} added to Plan to read',
    owned: 'In your library: {{title}}',
  },
  fr: {
    label: 'Rechercher une série',
    prompt: {
      title: 'Tous les titres fonctionnent',
      message:
        'Saisissez au moins deux lettres : titre français, anglais, original, ou simples initiales. Les fautes de frappe sont permises.',
    },
    limited: {
      title: 'Résultats limités',
      message: 'Le serveur est injoignable : ils proviennent du catalogue de cet appareil.',
    },
    empty: {
      title: 'Aucune série trouvée',
      message: 'Essayez un autre de ses titres, ou moins de mots.',
    },
    searchCatalogue: 'Chercher dans le catalogue',
    failed: 'La recherche a échoué',
    add: 'Ajouter {{title}} à votre bibliothèque',
    added: 'Série ajoutée à « À lire » : {{title}}',
    owned: 'Dans votre bibliothèque : {{title}}',
  },
});
