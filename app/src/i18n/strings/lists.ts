import { defineStrings } from '../define-strings.ts';

export const lists = defineStrings({
  en: {
    title: 'Lists',
    editorTitle: 'List',
    newList: 'New list',
    empty: {
      title: 'No lists yet',
      message: 'Gather the series you keep recommending, then share them with one link.',
    },
    freeUsage: '{{usedCount}} of {{maxCount}} free lists used',
    shared: 'Shared',
    form: {
      editTitle: 'Edit list',
      name: 'Name',
      namePlaceholder: 'Regressors worth the reread',
      nameRequired: 'Give your list a name.',
      description: 'Description',
      descriptionPlaceholder: 'Optional',
      create: 'Create list',
    },
    readOnly: {
      badge: 'Read-only',
      title: 'This list is read-only',
      message:
        'On the free plan your {{maxCount}} oldest lists are editable. You can still delete this one or stop sharing it.',
    },
    missing: {
      title: 'List not found',
      message: 'It was deleted, or has not reached this device yet.',
    },
    series: {
      fromLibrary: 'Add from library',
      fromCatalogue: 'Search all series',
      emptyTitle: 'Nothing here yet',
      emptyMessage: 'Add series from your library or the catalogue, then put them in order.',
      showMore: 'Show more',
      options: 'Options for {{title}}',
      moveToTop: 'Move to top',
      moveUp: 'Move up',
      moveDown: 'Move down',
      remove: 'Remove from list',
      removed: '{{title}} was removed from the list',
      full: 'A list holds up to {{maxCount}} series.',
    },
    sharing: {
      privateTitle: 'Share this list',
      privateMessage:
        'Anyone with the link sees its name, description and series, and your display name. Never your progress or notes.',
      sharedTitle: 'Anyone with the link can view',
      pausedTitle: 'The link is paused',
      share: 'Share link',
      copy: 'Copy link',
      send: 'Send link',
      sendFailed: 'The link could not be sent. Use Copy link.',
      open: 'Open the public page',
      copied: 'Link copied',
      copyFailed: 'The link is ready but was not copied. Use Copy link.',
      stop: 'Stop sharing',
      stopQuestion: 'Stop sharing this list?',
      stopMessage: 'Its link stops working at once. Sharing it again makes a new link.',
      stopped: 'This list is private again',
      customSeriesNotice: 'The title of a custom series shows on the page of a shared list.',
      refusals: {
        name_refused:
          'The list’s name has a word that we can’t publish. Edit it to share the list.',
        description_refused:
          'The description has a word that we can’t publish. Edit it to share the list.',
        display_name_refused:
          'Your display name has a word that we can’t publish. Change it in Settings to share the list.',
        custom_series_refused:
          'A custom series’ title has a word that we can’t publish. Rename or remove it to share the list.',
        sharing_banned: 'A moderator turned off sharing for this account.',
        list_taken_down: 'A moderator took this list down. It can’t be shared again.',
        list_limit: 'A read-only list can’t be shared.',
      },
    },
    deletion: {
      action: 'Delete list',
      question: 'Delete “{{name}}”?',
      message: 'Its series stay in your library.',
      sharedMessage:
        'Its series stay in your library. Its link stops working as soon as this device is online.',
    },
    addToList: {
      title: 'Add to list',
      empty: 'You have no lists yet. Start one with this series.',
    },
  },
  fr: {
    title: 'Listes',
    editorTitle: 'Liste',
    newList: 'Nouvelle liste',
    empty: {
      title: 'Aucune liste pour l’instant',
      message:
        'Réunissez les séries que vous recommandez sans cesse, et partagez-les avec un simple lien.',
    },
    freeUsage: 'Listes gratuites utilisées : {{usedCount}} sur {{maxCount}}',
    shared: 'Partagée',
    form: {
      editTitle: 'Modifier la liste',
      name: 'Nom',
      namePlaceholder: 'Régressions à relire',
      nameRequired: 'Donnez un nom à votre liste.',
      description: 'Description',
      descriptionPlaceholder: 'Facultatif',
      create: 'Créer la liste',
    },
    readOnly: {
      badge: 'Lecture seule',
      title: 'Cette liste est en lecture seule',
      message:
        'Avec la formule gratuite, vos {{maxCount}} listes les plus anciennes sont modifiables. Vous pouvez toujours supprimer celle-ci ou cesser de la partager.',
    },
    missing: {
      title: 'Liste introuvable',
      message: 'Elle a été supprimée, ou n’est pas encore arrivée sur cet appareil.',
    },
    series: {
      fromLibrary: 'Choisir dans vos séries',
      fromCatalogue: 'Chercher une série',
      emptyTitle: 'Rien pour l’instant',
      emptyMessage: 'Ajoutez des séries de votre bibliothèque ou du catalogue, puis classez-les.',
      showMore: 'Afficher la suite',
      options: 'Options pour {{title}}',
      moveToTop: 'Placer en tête',
      moveUp: 'Monter',
      moveDown: 'Descendre',
      remove: 'Retirer de la liste',
      removed: 'Série retirée de la liste : {{title}}',
      full: 'Une liste contient {{maxCount}} séries au maximum.',
    },
    sharing: {
      privateTitle: 'Partager cette liste',
      privateMessage:
        'Le lien montre son nom, sa description, ses séries et votre nom affiché. Jamais votre progression ni vos mémos.',
      sharedTitle: 'Visible par toute personne ayant le lien',
      pausedTitle: 'Le lien est suspendu',
      share: 'Partager le lien',
      copy: 'Copier le lien',
      send: 'Envoyer le lien',
      sendFailed: 'Impossible d’envoyer le lien. Utilisez Copier le lien.',
      open: 'Ouvrir la page publique',
      copied: 'Lien copié',
      copyFailed: 'Le lien est prêt, mais n’a pas été copié. Utilisez Copier le lien.',
      stop: 'Ne plus partager',
      stopQuestion: 'Ne plus partager cette liste ?',
      stopMessage:
        'Son lien cesse aussitôt de fonctionner. Un nouveau partage créera un autre lien.',
      stopped: 'Cette liste est de nouveau privée',
      customSeriesNotice:
        'Le titre d’une série personnelle apparaît sur la page d’une liste partagée.',
      refusals: {
        name_refused:
          'Le nom de la liste contient un mot que nous ne pouvons pas publier. Modifiez-le pour la partager.',
        description_refused:
          'La description contient un mot que nous ne pouvons pas publier. Modifiez-la pour partager la liste.',
        display_name_refused:
          'Votre nom affiché contient un mot que nous ne pouvons pas publier. Changez-le dans les Réglages pour partager la liste.',
        custom_series_refused:
          'Le titre d’une série personnelle contient un mot que nous ne pouvons pas publier. Renommez-la ou retirez-la pour partager la liste.',
        sharing_banned: 'L’équipe de modération a désactivé le partage pour ce compte.',
        list_taken_down:
          'L’équipe de modération a retiré cette liste. Elle ne peut plus être partagée.',
        list_limit: 'Une liste en lecture seule ne peut pas être partagée.',
      },
    },
    deletion: {
      action: 'Supprimer la liste',
      question: 'Supprimer « {{name}} » ?',
      message: 'Ses séries restent dans votre bibliothèque.',
      sharedMessage:
        'Ses séries restent dans votre bibliothèque. Son lien cessera de fonctionner dès que cet appareil sera en ligne.',
    },
    addToList: {
      title: 'Ajouter à une liste',
      empty: 'Vous n’avez pas encore de liste. Commencez-en une avec cette série.',
    },
  },
});
