import { defineStrings } from '../define-strings.ts';

export const account = defineStrings({
  en: {
    protection: {
      loading: { title: 'Your account', message: 'Checking how your library is protected…' },
      unreachable: {
        title: 'Your account',
        message: 'We can’t reach your account right now. Your library still works on this phone.',
      },
      unprotected: {
        title: 'Protect your library',
        message: 'If you lose this phone, your library goes with it. Set up a way to get it back.',
      },
      protected: {
        title: 'Your library is protected',
        message: 'Sign in on another phone to pick up where you left off.',
      },
      revoked: {
        title: 'You were signed out',
        message:
          'Your library is still here and you can keep reading, but it no longer syncs. Sign in again, or start a new account.',
      },
    },
    signingIn: 'Signing in…',
    signedIn: 'You’re signed in. Your library is up to date.',
    revoked: { notice: 'Signed out: your library no longer syncs.', signIn: 'Sign in' },
    apple: {
      title: 'Sign in with Apple',
      button: 'Sign in with Apple',
      linked: 'Linked to your Apple Account',
      disabled: 'Turned off on this server',
      unsupported: 'Only on iPhone and iPad',
      linkedNotice: 'Your Apple Account is now linked.',
    },
    recoveryCode: {
      title: 'Recovery code',
      missing: 'Works on any phone, with no email',
      createdOn: 'Created on {{date}}',
      create: {
        message:
          'A recovery code opens this library on any other phone. You’ll see it once, so have somewhere safe to keep it.',
        confirm: 'Create my code',
      },
      replace: {
        message:
          'Your code can’t be shown again. If you lost it or someone saw it, replace it. The old code stops working, and phones that are signed in stay signed in.',
        confirm: 'Replace my code',
        uncertain: 'Your old code may have stopped working. Make sure you get a new one.',
      },
      shownOnce: 'This is the only time you’ll see it',
      keepPrivate:
        'Keep it in a password manager or on paper. Anyone who has it can open your library.',
      copy: 'Copy code',
      copied: 'Copied',
      copyFailed: 'The code could not be copied. Write it down instead.',
      saved: 'I’ve saved it',
    },
    enterCode: {
      title: 'Use a recovery code',
      description: 'Open a library from another phone',
      message: 'If this phone has a library too, you’ll choose what to keep.',
      hint: 'Capitals, spaces and dashes don’t matter.',
      malformed: 'A code has {{length}} letters and digits. Check it and try again.',
      confirm: 'Open my library',
      sameAccount: 'That code belongs to the library you already have open.',
    },
    choice: {
      title: 'You have two libraries',
      thisLibrary: 'On this phone',
      thatLibrary: 'In the account',
      listCount_one: '{{count, number}} list',
      listCount_other: '{{count, number}} lists',
      updated: 'Edited {{date}}',
      kept: 'Kept',
      discarded: 'Removed',
      merge: {
        title: 'Merge them',
        description: 'Keeps everything, at the furthest chapter.',
        confirm: 'Merge libraries',
      },
      keep_this: {
        title: 'Keep this phone’s',
        description: 'Removes the account’s library from all your phones.',
        confirm: 'Replace the account’s library',
      },
      keep_that: {
        title: 'Keep the account’s',
        description: 'Removes the library that is on this phone now.',
        confirm: 'Replace this phone’s library',
      },
    },
    newAccount: {
      title: 'Start a new account',
      description: 'Keep this library and sync it again',
      message:
        'Everything on this phone is saved to a new account. It won’t sync with your other phones, and links you shared stay with the old account. If you have Pro, restore your purchase afterwards.',
      confirm: 'Create the account',
      done: 'Your library is saved to a new account.',
    },
    deletion: {
      title: 'Delete account',
      message:
        'This erases your library, history, notes, lists and shared links from our server and from all your phones. It can’t be undone.',
      billing: {
        title: 'Apple will keep billing you for Pro',
        message: 'Deleting your account doesn’t cancel your subscription. Cancel it first.',
        manage: 'Manage subscription',
      },
      word: 'DELETE',
      prompt: 'Type {{word}} to confirm',
      confirm: 'Delete everything',
      done: 'Your account was deleted. You’re starting fresh.',
      manualRevocation: {
        title: 'Your account was deleted',
        message:
          'We couldn’t disconnect the app from your Apple Account. On your iPhone, open Settings, tap your name, then Sign in with Apple, and remove this app.',
      },
    },
    errors: {
      appleDevice: 'That didn’t work. Check that this device is signed in to an Apple Account.',
      apple_unavailable: 'Apple isn’t answering. Try again in a moment.',
      invalid_apple_token: 'Apple couldn’t confirm that sign-in. Try again.',
      invalid_recovery_code: 'No library has that code. Check it, and that it wasn’t replaced.',
      invalid_ticket: 'This sign-in has expired. Close this and sign in again.',
      library_too_large:
        'Together, these libraries are too large for one account. Nothing changed.',
      secret_revoked: 'This phone was signed out. Sign in again first.',
    },
  },
  fr: {
    protection: {
      loading: { title: 'Votre compte', message: 'Vérification de votre compte…' },
      unreachable: {
        title: 'Votre compte',
        message:
          'Votre compte est injoignable pour le moment. Votre bibliothèque reste utilisable sur ce téléphone.',
      },
      unprotected: {
        title: 'Protégez votre bibliothèque',
        message:
          'Si vous perdez ce téléphone, vous la perdez aussi. Prévoyez un moyen de la retrouver.',
      },
      protected: {
        title: 'Votre bibliothèque est protégée',
        message: 'Connectez-vous sur un autre téléphone pour reprendre là où vous en étiez.',
      },
      revoked: {
        title: 'Ce téléphone a été déconnecté',
        message:
          'Votre bibliothèque est toujours là, mais elle ne se synchronise plus. Reconnectez-vous ou créez un nouveau compte.',
      },
    },
    signingIn: 'Connexion…',
    signedIn: 'Connexion réussie. Votre bibliothèque est à jour.',
    revoked: { notice: 'Votre bibliothèque ne se synchronise plus.', signIn: 'Se connecter' },
    apple: {
      title: 'Connexion avec Apple',
      button: 'Se connecter avec Apple',
      linked: 'Associée à votre compte Apple',
      disabled: 'Désactivée sur ce serveur',
      unsupported: 'Uniquement sur iPhone et iPad',
      linkedNotice: 'Votre compte Apple est maintenant associé.',
    },
    recoveryCode: {
      title: 'Code de récupération',
      missing: 'Valable sur tout téléphone, sans e-mail',
      createdOn: 'Créé le {{date}}',
      create: {
        message:
          'Ce code ouvre votre bibliothèque sur n’importe quel autre téléphone. Il ne s’affiche qu’une fois : prévoyez un endroit sûr où le noter.',
        confirm: 'Créer mon code',
      },
      replace: {
        message:
          'Votre code ne peut plus être affiché. Si vous l’avez perdu ou si quelqu’un l’a vu, remplacez-le. L’ancien ne fonctionnera plus ; les téléphones déjà connectés le resteront.',
        confirm: 'Remplacer mon code',
        uncertain:
          'Votre ancien code ne fonctionne peut-être plus. Veillez à en obtenir un nouveau.',
      },
      shownOnce: 'Ce code ne sera plus affiché',
      keepPrivate:
        'Gardez-le dans un gestionnaire de mots de passe ou sur papier. Quiconque le possède peut ouvrir votre bibliothèque.',
      copy: 'Copier le code',
      copied: 'Copié',
      copyFailed: 'Impossible de copier le code. Notez-le à la main.',
      saved: 'C’est noté',
    },
    enterCode: {
      title: 'Saisir un code de récupération',
      description: 'Ouvrir la bibliothèque d’un autre téléphone',
      message: 'Si ce téléphone a déjà une bibliothèque, vous choisirez quoi garder.',
      hint: 'Majuscules, espaces et tirets sont sans importance.',
      malformed: 'Un code compte {{length}} lettres et chiffres. Vérifiez-le, puis réessayez.',
      confirm: 'Ouvrir ma bibliothèque',
      sameAccount: 'Ce code est celui de la bibliothèque déjà ouverte.',
    },
    choice: {
      title: 'Vous avez deux bibliothèques',
      thisLibrary: 'Sur ce téléphone',
      thatLibrary: 'Dans le compte',
      listCount_one: '{{count, number}} liste',
      listCount_other: '{{count, number}} listes',
      updated: 'Au {{date}}',
      kept: 'Conservée',
      discarded: 'Retirée',
      merge: {
        title: 'Les fusionner',
        description: 'Garde tout, au chapitre le plus avancé.',
        confirm: 'Fusionner',
      },
      keep_this: {
        title: 'Garder celle du téléphone',
        description: 'Retire la bibliothèque du compte de tous vos téléphones.',
        confirm: 'Remplacer celle du compte',
      },
      keep_that: {
        title: 'Garder celle du compte',
        description: 'Retire la bibliothèque actuelle de ce téléphone.',
        confirm: 'Remplacer celle du téléphone',
      },
    },
    newAccount: {
      title: 'Créer un nouveau compte',
      description: 'Garder cette bibliothèque et la resynchroniser',
      message:
        'Tout le contenu de ce téléphone sera enregistré dans un nouveau compte, indépendant de vos autres téléphones. Vos liens partagés restent dans l’ancien. Si vous avez Pro, restaurez ensuite votre achat.',
      confirm: 'Créer le compte',
      done: 'Votre bibliothèque est enregistrée dans un nouveau compte.',
    },
    deletion: {
      title: 'Supprimer le compte',
      message:
        'Votre bibliothèque, votre historique, vos mémos, vos listes et vos liens partagés seront effacés de notre serveur et de tous vos téléphones. C’est irréversible.',
      billing: {
        title: 'Pro vous sera toujours facturé',
        message:
          'Supprimer votre compte ne résilie pas votre abonnement auprès d’Apple. Résiliez-le d’abord.',
        manage: 'Gérer l’abonnement',
      },
      word: 'SUPPRIMER',
      prompt: 'Saisissez {{word}} pour confirmer',
      confirm: 'Tout supprimer',
      done: 'Votre compte a été supprimé. Vous repartez de zéro.',
      manualRevocation: {
        title: 'Votre compte a été supprimé',
        message:
          'L’app n’a pas pu être dissociée de votre compte Apple. Sur votre iPhone, ouvrez Réglages, touchez votre nom, puis Connexion avec Apple, et retirez cette app.',
      },
    },
    errors: {
      appleDevice: 'Échec de la connexion. Vérifiez que cet appareil utilise un compte Apple.',
      apple_unavailable: 'Apple ne répond pas. Réessayez dans un instant.',
      invalid_apple_token: 'Apple n’a pas pu confirmer cette connexion. Réessayez.',
      invalid_recovery_code:
        'Ce code n’ouvre aucune bibliothèque. Vérifiez qu’il est exact et qu’il n’a pas été remplacé.',
      invalid_ticket: 'Cette connexion a expiré. Fermez cette fenêtre, puis reconnectez-vous.',
      library_too_large:
        'Réunies, ces bibliothèques dépassent la taille d’un compte. Rien n’a été modifié.',
      secret_revoked: 'Ce téléphone a été déconnecté. Reconnectez-vous d’abord.',
    },
  },
});
