import { defineStrings } from '../define-strings.ts';

export const common = defineStrings({
  en: {
    appName: 'Webtoon Reading Tracker',
    back: 'Back',
    cancel: 'Cancel',
    clear: 'Clear',
    close: 'Close',
    delete: 'Delete',
    dismiss: 'Dismiss',
    done: 'Done',
    loading: 'Loading',
    retry: 'Try again',
    save: 'Save',
    undo: 'Undo',
    discard: 'Discard',
    discardQuestion: 'Discard what you typed?',
    keepEditing: 'Keep editing',
    tooLong: 'Keep it to {{max}} characters.',
    invalidLink: 'Enter a link that starts with http:// or https://.',
    saveFailed: 'That change was not saved. Check that your device has free space, then try again.',
    requestFailed: {
      offline: 'You need a connection for this. Try again once you’re online.',
      rateLimited: 'Too many tries. Wait a few minutes, then try again.',
      server: 'Something went wrong on our side. Try again in a moment.',
    },
    unknownSeries: 'Series unavailable',
    chapterCount_one: '{{count, number}} chapter',
    chapterCount_other: '{{count, number}} chapters',
    seriesCount_one: '{{count, number}} series',
    seriesCount_other: '{{count, number}} series',
    tabs: { Continue: 'Continue', Explore: 'Explore', Library: 'Library', Profile: 'Profile' },
    status: {
      reading: 'Reading',
      on_hold: 'On hold',
      plan: 'Plan to read',
      completed: 'Completed',
      dropped: 'Dropped',
    },
    seriesType: { manhwa: 'Manhwa', manhua: 'Manhua', webtoon: 'Webtoon' },
    pubStatus: {
      ongoing: 'Ongoing',
      hiatus: 'On hiatus',
      finished: 'Finished',
      cancelled: 'Cancelled',
      unknown: 'Status unknown',
    },
    failure: {
      otherTab: {
        title: 'Already open in another tab',
        message:
          'Your library can be open in one tab at a time. Close the other one, then try again.',
      },
      tooNew: {
        title: 'Update the app',
        message:
          'Your library was saved by a newer version. It is safe: update the app to open it.',
      },
      storage: {
        title: 'Your library could not be opened',
        message: 'Nothing was deleted. Check that your device has free space, then try again.',
      },
      crash: { title: 'This screen ran into a problem', message: 'Your library is safe.' },
      backToStart: 'Back to Continue',
    },
  },
  fr: {
    appName: 'Webtoon Reading Tracker',
    back: 'Retour',
    cancel: 'Annuler',
    clear: 'Effacer',
    close: 'Fermer',
    delete: 'Supprimer',
    dismiss: 'Masquer',
    done: 'OK',
    loading: 'Chargement',
    retry: 'Réessayer',
    save: 'Enregistrer',
    undo: 'Annuler',
    discard: 'Abandonner',
    discardQuestion: 'Abandonner votre saisie ?',
    keepEditing: 'Continuer la saisie',
    tooLong: '{{max}} caractères maximum.',
    invalidLink: 'Saisissez un lien commençant par http:// ou https://.',
    saveFailed:
      'Modification non enregistrée. Vérifiez l’espace libre sur votre appareil, puis réessayez.',
    requestFailed: {
      offline: 'Une connexion est nécessaire. Réessayez une fois en ligne.',
      rateLimited: 'Trop de tentatives. Patientez quelques minutes, puis réessayez.',
      server: 'Un problème est survenu de notre côté. Réessayez dans un instant.',
    },
    unknownSeries: 'Série indisponible',
    chapterCount_one: '{{count, number}} chapitre',
    chapterCount_other: '{{count, number}} chapitres',
    seriesCount_one: '{{count, number}} série',
    seriesCount_other: '{{count, number}} séries',
    tabs: {
      Continue: 'Reprendre',
      Explore: 'Explorer',
      Library: 'Bibliothèque',
      Profile: 'Profil',
    },
    status: {
      reading: 'En cours',
      on_hold: 'En pause',
      plan: 'À lire',
      completed: 'Terminé',
      dropped: 'Abandonné',
    },
    seriesType: { manhwa: 'Manhwa', manhua: 'Manhua', webtoon: 'Webtoon' },
    pubStatus: {
      ongoing: 'En parution',
      hiatus: 'En hiatus',
      finished: 'Terminée',
      cancelled: 'Annulée',
      unknown: 'Statut inconnu',
    },
    failure: {
      otherTab: {
        title: 'Déjà ouvert dans un autre onglet',
        message:
          'Votre bibliothèque ne s’ouvre que dans un onglet à la fois. Fermez l’autre, puis réessayez.',
      },
      tooNew: {
        title: 'Mettez l’app à jour',
        message:
          'Votre bibliothèque vient d’une version plus récente. Elle est intacte : mettez l’app à jour pour l’ouvrir.',
      },
      storage: {
        title: 'Impossible d’ouvrir votre bibliothèque',
        message:
          'Rien n’a été supprimé. Vérifiez l’espace libre sur votre appareil, puis réessayez.',
      },
      crash: {
        title: 'Cet écran a rencontré un problème',
        message: 'Votre bibliothèque est intacte.',
      },
      backToStart: 'Revenir à l’accueil',
    },
  },
});
