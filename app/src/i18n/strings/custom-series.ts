import { defineStrings } from '../define-strings.ts';

export const customSeries = defineStrings({
  en: {
    add: 'Add a custom series',
    addToLibrary: 'Add to library',
    edit: 'Edit details',
    badge: 'Custom series',
    titleField: 'Title',
    titleRequired: 'Enter a title.',
    typeField: 'Type (optional)',
    chapterCountField: 'Number of chapters (optional)',
    privacy: 'Only you see this series, unless you share a list that holds it.',
    match: {
      action: 'Match to the catalogue',
      description: 'Get its cover and new chapters. Your progress is kept.',
      question: 'Match to {{title}}?',
      message:
        'It replaces “{{title}}” in your library and lists, with your progress, rating and notes. This can’t be undone.',
      mergeMessage:
        'It is already in your library, so “{{title}}” is merged into it. The further chapter and all notes are kept. This can’t be undone.',
      confirm: 'Match',
      done: 'Matched to {{title}}',
    },
  },
  fr: {
    add: 'Créer une série personnelle',
    addToLibrary: 'Ajouter à la bibliothèque',
    edit: 'Modifier la fiche',
    badge: 'Série personnelle',
    titleField: 'Titre',
    titleRequired: 'Saisissez un titre.',
    typeField: 'Type (facultatif)',
    chapterCountField: 'Nombre de chapitres (facultatif)',
    privacy: 'Cette série reste privée, sauf si vous partagez une liste qui la contient.',
    match: {
      action: 'Associer au catalogue',
      description: 'Obtenez sa couverture et ses sorties. Votre progression est conservée.',
      question: 'Associer à {{title}} ?',
      message:
        'Elle remplace « {{title}} » dans votre bibliothèque et vos listes, avec votre progression, votre note et vos mémos. Cette action est définitive.',
      mergeMessage:
        'Elle est déjà dans votre bibliothèque : « {{title}} » sera fusionnée avec elle. Le chapitre le plus avancé et tous les mémos sont conservés. Cette action est définitive.',
      confirm: 'Associer',
      done: 'Série associée à {{title}}',
    },
  },
});
