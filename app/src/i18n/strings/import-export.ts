import { defineStrings } from '../define-strings.ts';
import { importPreview } from './import-preview.ts';
import { importProblems } from './import-problems.ts';

const TRACKER_NAMES = {
  myanimelist: 'MyAnimeList',
  anilist: 'AniList',
  mihon: 'Mihon, Tachiyomi',
  comick: 'Comick',
  kenmei: 'Kenmei',
  mangaupdates: 'MangaUpdates',
};

export const importExport = defineStrings({
  en: {
    title: 'Import',
    startOver: 'Start over',
    problems: importProblems.en,
    rows: {
      import: {
        title: 'Import a library',
        description: 'From another app, a spreadsheet, notes or a backup',
      },
      backup: {
        title: 'Export a backup',
        description: 'Everything, with notes, lists and history',
      },
      csv: { title: 'Export to a spreadsheet', description: 'Your library as a CSV file' },
      exportFailed: 'The export failed. Check that your device has free space, then try again.',
    },
    start: {
      title: 'Bring your library',
      message:
        'Chapters, statuses, ratings and notes come with you. You see it all before anything is saved.',
      chooseFile: 'Choose a file',
      privacy: 'Your file never leaves this device.',
      sources: 'What you can bring',
    },
    source: {
      ...TRACKER_NAMES,
      csv: 'Your spreadsheet',
      notes: 'Your notes',
      backup: 'A backup from this app',
    },
    sourceHint: {
      myanimelist: 'Your manga list export, compressed or not',
      mihon: 'A .tachibk or .proto.gz backup',
      anilist: 'A JSON export of your manga list, with titles',
      comick: 'The CSV export of your list',
      kenmei: 'The CSV export of your dashboard',
      mangaupdates: 'An exported list, one list at a time',
      csv: 'A CSV with columns such as Title, Chapter, Status',
      backup: 'Restores notes, lists and history too',
    },
    paste: {
      title: 'Paste notes',
      label: 'One series per line',
      example: 'Solo Leveling - ch 120\nTower of God 550, on hold\nThe Horizon (completed) 9/10',
      hint: 'A line such as “Dropped:” applies to the series under it.',
      submit: 'Preview',
    },
    stage: {
      reading: 'Reading your list',
      matching: 'Finding your series',
      saving: 'Filling your library',
      undoing: 'Undoing the import',
    },
    catalogue: {
      downloading: {
        title: 'Getting the catalogue',
        message: 'Your list is matched on this device as soon as it is here. {{series}} so far.',
      },
      incomplete: {
        title: 'The catalogue is not all here yet',
        message:
          'This device has {{series}}. Check your connection and try again in a moment, or the missing ones will be added as custom series.',
      },
      skip: 'Continue anyway',
    },
    ...importPreview.en,
    backup: {
      date: 'Backup from {{date}}',
      noteCount: 'Notes',
      listCount: 'Lists',
      eventCount: 'History entries',
      mergeTitle: 'It merges with your library',
      mergeMessage:
        'Where the two differ, the more recent change stays, as between two phones. This cannot be undone.',
      confirm: 'Restore this backup',
    },
    result: {
      imported_one: '{{count, number}} series imported',
      imported_other: '{{count, number}} series imported',
      restored: 'Backup restored',
      message: 'Pick up right where you left off.',
      openLibrary: 'Open my library',
      undo: 'Undo the import',
      undone: 'Import undone',
    },
    leave: {
      title: 'Leave without importing?',
      message: 'Nothing has been saved yet, and what you entered here will be lost.',
      confirm: 'Leave',
      cancel: 'Stay',
    },
    held: {
      title_one: '{{count, number}} imported series is on hold',
      title_other: '{{count, number}} imported series are on hold',
      message: {
        free: 'The free plan keeps {{limit}} series in Reading.',
        pro: 'With Pro there is room for everything you read.',
      },
      action: { free: 'Resume with Pro', pro: 'Move back to Reading' },
      resumed_one: '{{count, number}} series moved to Reading',
      resumed_other: '{{count, number}} series moved to Reading',
    },
  },
  fr: {
    title: 'Importer',
    startOver: 'Recommencer',
    problems: importProblems.fr,
    rows: {
      import: {
        title: 'Importer une bibliothèque',
        description: 'Depuis une autre app, un tableur, des notes ou une sauvegarde',
      },
      backup: {
        title: 'Exporter une sauvegarde',
        description: 'Tout, y compris mémos, listes et historique',
      },
      csv: { title: 'Exporter vers un tableur', description: 'Votre bibliothèque au format CSV' },
      exportFailed:
        'L’export a échoué. Vérifiez l’espace libre sur votre appareil, puis réessayez.',
    },
    start: {
      title: 'Importez votre bibliothèque',
      message:
        'Chapitres, statuts, notes et mémos vous suivent. Vous vérifiez tout avant d’enregistrer.',
      chooseFile: 'Choisir un fichier',
      privacy: 'Votre fichier reste sur cet appareil.',
      sources: 'Fichiers acceptés',
    },
    source: {
      ...TRACKER_NAMES,
      csv: 'Votre tableur',
      notes: 'Vos notes',
      backup: 'Une sauvegarde de cette app',
    },
    sourceHint: {
      myanimelist: 'L’export de votre liste de mangas, compressé ou non',
      mihon: 'Une sauvegarde .tachibk ou .proto.gz',
      anilist: 'Un export JSON de vos mangas, avec les titres',
      comick: 'L’export CSV de votre liste',
      kenmei: 'L’export CSV de votre tableau de bord',
      mangaupdates: 'Vos listes exportées, une à la fois',
      csv: 'Un CSV avec des colonnes comme Titre, Chapitre, Statut',
      backup: 'Restaure aussi mémos, listes et historique',
    },
    paste: {
      title: 'Coller des notes',
      label: 'Une série par ligne',
      example: 'Solo Leveling - ch 120\nTower of God 550, en pause\nThe Horizon (terminé) 9/10',
      hint: 'Une ligne comme « Abandonnés : » vaut pour les séries qui suivent.',
      submit: 'Voir l’aperçu',
    },
    stage: {
      reading: 'Lecture de votre liste',
      matching: 'Recherche de vos séries',
      saving: 'Ajout à votre bibliothèque',
      undoing: 'Annulation de l’import',
    },
    catalogue: {
      downloading: {
        title: 'Téléchargement du catalogue',
        message:
          'Vos séries seront reconnues sur cet appareil dès qu’il sera là. {{series}} pour l’instant.',
      },
      incomplete: {
        title: 'Le catalogue est encore incomplet',
        message:
          'Cet appareil connaît {{series}}. Vérifiez votre connexion et réessayez dans un instant, sinon les séries manquantes deviendront des séries personnelles.',
      },
      skip: 'Continuer quand même',
    },
    ...importPreview.fr,
    backup: {
      date: 'Sauvegarde du {{date}}',
      noteCount: 'Mémos',
      listCount: 'Listes',
      eventCount: 'Entrées d’historique',
      mergeTitle: 'Elle fusionne avec votre bibliothèque',
      mergeMessage:
        'En cas de différence, la modification la plus récente l’emporte, comme entre deux téléphones. Cette action est définitive.',
      confirm: 'Restaurer cette sauvegarde',
    },
    result: {
      imported_one: '{{count, number}} série importée',
      imported_other: '{{count, number}} séries importées',
      restored: 'Sauvegarde restaurée',
      message: 'Reprenez là où vous en étiez.',
      openLibrary: 'Ouvrir ma bibliothèque',
      undo: 'Annuler l’import',
      undone: 'Import annulé',
    },
    leave: {
      title: 'Quitter sans importer ?',
      message: 'Rien n’est encore enregistré, et votre saisie sera perdue.',
      confirm: 'Quitter',
      cancel: 'Rester',
    },
    held: {
      title_one: '{{count, number}} série importée est en pause',
      title_other: '{{count, number}} séries importées sont en pause',
      message: {
        free: 'La formule gratuite permet {{limit}} séries en cours.',
        pro: 'Avec Pro, il y a de la place pour toutes vos lectures.',
      },
      action: { free: 'Reprendre avec Pro', pro: 'Remettre en cours' },
      resumed_one: '{{count, number}} série remise en cours',
      resumed_other: '{{count, number}} séries remises en cours',
    },
  },
});
