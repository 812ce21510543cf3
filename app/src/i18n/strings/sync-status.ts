import { defineStrings } from '../define-strings.ts';

export const syncStatus = defineStrings({
  en: {
    title: 'Sync',
    label: { saved: 'Sync: saved', waiting: 'Sync: waiting', attention: 'Sync: needs attention' },
    syncNow: 'Sync now',
    openSettings: 'Open Settings',
    retryFailed: 'That didn’t work. The app keeps trying by itself.',
    saved: {
      title: 'Everything is saved',
      message: 'Your library is on this device and in your account.',
    },
    pending: {
      title: 'Syncing',
      message: 'Your changes are saved on this device and on their way to your account.',
    },
    offline: {
      title: 'Waiting for a connection',
      message: 'Keep reading. Your changes are saved on this device and sync once you’re online.',
    },
    server_error: {
      title: 'Our server isn’t answering',
      message: 'Keep reading. Your changes are saved on this device and sync once it’s back.',
    },
    revoked: {
      title: 'This device is signed out',
      message: 'Your library is safe here, but isn’t syncing. Reconnect your account in Settings.',
    },
    refused_rows: {
      title: 'Some changes were not accepted',
      message:
        'They are still on this device, and everything else is synced. If trying again doesn’t help, update the app and export a backup from Settings.',
    },
    local_error: {
      title: 'Sync could not finish on this device',
      message: 'Nothing was lost. Check that your device has free space, then try again.',
    },
  },
  fr: {
    title: 'Synchronisation',
    label: {
      saved: 'Synchronisation : à jour',
      waiting: 'Synchronisation : en attente',
      attention: 'Synchronisation : action requise',
    },
    syncNow: 'Synchroniser',
    openSettings: 'Ouvrir les réglages',
    retryFailed: 'Cela n’a pas fonctionné. L’app réessaiera d’elle-même.',
    saved: {
      title: 'Tout est enregistré',
      message: 'Votre bibliothèque est sur cet appareil et dans votre compte.',
    },
    pending: {
      title: 'Synchronisation en cours',
      message: 'Vos modifications sont enregistrées ici et en route vers votre compte.',
    },
    offline: {
      title: 'En attente de connexion',
      message:
        'Continuez à lire. Vos modifications sont enregistrées ici et partiront une fois en ligne.',
    },
    server_error: {
      title: 'Notre serveur ne répond pas',
      message:
        'Continuez à lire. Vos modifications sont enregistrées ici et partiront dès son retour.',
    },
    revoked: {
      title: 'Cet appareil est déconnecté',
      message:
        'Votre bibliothèque est intacte, mais n’est plus synchronisée. Reconnectez votre compte dans les réglages.',
    },
    refused_rows: {
      title: 'Certaines modifications ont été refusées',
      message:
        'Elles restent sur cet appareil, et tout le reste est synchronisé. Si le problème persiste, mettez l’app à jour et exportez une sauvegarde depuis les réglages.',
    },
    local_error: {
      title: 'La synchronisation n’a pas abouti sur cet appareil',
      message: 'Rien n’est perdu. Vérifiez l’espace libre sur votre appareil, puis réessayez.',
    },
  },
});
