import { defineStrings } from '../define-strings.ts';

export const notifications = defineStrings({
  en: {
    toggle: {
      title: 'Notifications',
      description: 'When a series on hold is back from hiatus or reaches the chapter you chose.',
    },
    digest: {
      title: 'Daily digest',
      description: 'New chapters in the series you’re reading, around 6 pm.',
    },
    blocked: {
      title: 'Enable in system settings',
      description: 'This device blocks notifications from the app.',
    },
    requestable: {
      title: 'Allow on this device',
      description: 'Nothing arrives here until you do.',
    },
    unsupported: {
      title: 'Not available in a browser',
      description: 'These settings apply to your phones.',
    },
    channels: { returns: 'Back from hiatus', chapters: 'New chapters' },
  },
  fr: {
    toggle: {
      title: 'Notifications',
      description: 'Quand une série en pause sort de hiatus ou atteint le chapitre choisi.',
    },
    digest: {
      title: 'Récap quotidien',
      description: 'Les nouveaux chapitres de vos séries en cours, vers 18 h.',
    },
    blocked: {
      title: 'Activer dans les réglages système',
      description: 'Cet appareil bloque les notifications de l’app.',
    },
    requestable: {
      title: 'Autoriser sur cet appareil',
      description: 'Sans cela, vous ne recevrez rien ici.',
    },
    unsupported: {
      title: 'Indisponible dans un navigateur',
      description: 'Ces réglages s’appliquent à vos téléphones.',
    },
    channels: { returns: 'Retours de hiatus', chapters: 'Nouveaux chapitres' },
  },
});
