import { defineStrings } from '../define-strings.ts';

export const explore = defineStrings({
  en: {
    segmentsLabel: 'Rankings',
    segments: {
      'most-followed': 'Most followed',
      'top-rated': 'Top rated',
      finished: 'Finished',
      'by-genre': 'By genre',
      'for-you': 'For You',
    },
    pickGenre: 'Choose a genre',
    changeGenre: 'Genre: {{genre}}',
    loadMore: 'Load more',
    offline: 'You’re offline',
    unavailable: 'Rankings are unavailable',
    cached: 'These are the last rankings saved on this device.',
    filling: {
      title: 'The catalogue is on its way',
      message: 'Series are still being added. This page updates by itself.',
    },
    empty: { title: 'No series here yet', message: 'Try another ranking, or search by name.' },
    forYou: {
      becauseRated: 'Because you rated {{title}} {{rating}}/5',
      becauseOwned: 'Because {{title}} is in your library',
      rateMore_one: 'Rate {{count}} more series to get your own picks',
      rateMore_other: 'Rate {{count}} more series to get your own picks',
      noMatch: 'Rate a series you love to get your own picks',
      downloading: 'Your picks appear once the catalogue has downloaded',
      fallback: 'Until then, here are the top rated series.',
      failed: 'Your picks could not be loaded',
    },
  },
  fr: {
    segmentsLabel: 'Classements',
    segments: {
      'most-followed': 'Les plus suivies',
      'top-rated': 'Les mieux notées',
      finished: 'Terminées',
      'by-genre': 'Par genre',
      'for-you': 'Pour vous',
    },
    pickGenre: 'Choisir un genre',
    changeGenre: 'Genre : {{genre}}',
    loadMore: 'Afficher la suite',
    offline: 'Vous êtes hors ligne',
    unavailable: 'Classements indisponibles',
    cached: 'Voici les derniers classements enregistrés sur cet appareil.',
    filling: {
      title: 'Le catalogue arrive',
      message: 'Les séries sont en cours d’ajout. Cette page se met à jour toute seule.',
    },
    empty: {
      title: 'Aucune série pour l’instant',
      message: 'Essayez un autre classement, ou cherchez par titre.',
    },
    forYou: {
      becauseRated: 'Parce que vous avez mis {{rating}}/5 à {{title}}',
      becauseOwned: 'Parce que {{title}} est dans votre bibliothèque',
      rateMore_one: 'Notez encore {{count}} série pour obtenir vos suggestions',
      rateMore_other: 'Notez encore {{count}} séries pour obtenir vos suggestions',
      noMatch: 'Notez une série que vous adorez pour obtenir vos suggestions',
      downloading: 'Vos suggestions s’afficheront une fois le catalogue téléchargé',
      fallback: 'En attendant, voici les séries les mieux notées.',
      failed: 'Impossible de charger vos suggestions',
    },
  },
});
