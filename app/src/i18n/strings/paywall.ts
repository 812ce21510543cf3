import { defineStrings } from '../define-strings.ts';

export const paywall = defineStrings({
  en: {
    title: 'Go Pro',
    reasons: {
      reading_limit:
        'The free plan keeps {{readingEntries}} series in Reading. Pro has room for all of them.',
      list_limit: 'The free plan has {{lists}} editable lists. Pro has as many as you like.',
      cosmetic: 'That look is part of Pro, along with every other banner, frame and animation.',
      import:
        'You are reading more than the {{readingEntries}} series of the free plan. Pro has room for your whole import.',
      settings: 'For readers who always have one more series going.',
    },
    benefits: {
      reading: 'Unlimited series in Reading',
      lists: 'Unlimited lists',
      cosmetics: 'All banners, frames and animations',
    },
    planChoice: 'Billing period',
    periods: { yearly: 'Yearly', monthly: 'Monthly' },
    perPeriod: { yearly: 'a year', monthly: 'a month' },
    saving: 'Save {{percent}}%',
    trialBadge: '{{dayCount}}-day free trial',
    startTrial: 'Start free trial',
    subscribe: 'Subscribe',
    trialTerms: 'Free for {{dayCount}} days, then {{price}}.',
    renewalTerms:
      'Charged to your Apple Account. Renews automatically unless you cancel in Settings at least 24 hours before the period ends.',
    terms: 'Terms of Use',
    privacy: 'Privacy Policy',
    restore: 'Restore purchases',
    restored: 'Your subscription is restored.',
    nothingToRestore: 'This Apple Account has no active subscription.',
    restoreFailed: 'Your purchases could not be restored. Check your connection, then try again.',
    purchaseFailed: 'The purchase did not go through. Check your connection, then try again.',
    welcome: 'Welcome to Pro',
    checkAgain: 'Check again',
    pending: {
      title: 'Purchase pending',
      verification:
        'We are confirming it with Apple, and will keep trying if you leave. Free limits apply until then.',
      approval: 'Pro starts once your family organiser approves it. Free limits apply until then.',
    },
    unavailable: {
      no_store: {
        title: 'Pro can’t be bought on this device',
        message:
          'It is sold through Apple’s App Store. If you subscribed on an iPhone, enter your recovery code in Settings and Pro works here too.',
      },
      disabled: {
        title: 'Purchases are turned off',
        message: 'Pro is not on sale at the moment. Everything in the free plan keeps working.',
      },
      failed: {
        title: 'Prices could not be loaded',
        message: 'Check your connection, then try again.',
      },
    },
    status: {
      pro: 'Pro is active',
      free: 'Unlimited series and lists, and every profile look',
      trial: 'Free trial until {{date}}',
      renews: '{{period}} plan, renews on {{date}}',
      paidUntil: 'Until {{date}}',
      ends: 'Ends on {{date}}',
      billingProblem: 'Your last payment failed. Update your payment method with Apple.',
    },
    manage: 'Manage subscription',
    manageHint: 'Change plan or cancel',
    manageFailed: 'Open your Apple Account in the system settings to manage your subscription.',
  },
  fr: {
    title: 'Passez à Pro',
    reasons: {
      reading_limit:
        'La formule gratuite s’arrête à {{readingEntries}} séries en cours. Avec Pro, elles ont toutes leur place.',
      list_limit:
        'La formule gratuite comprend {{lists}} listes modifiables. Avec Pro, créez-en à volonté.',
      cosmetic:
        'Ce style fait partie de Pro, comme l’ensemble des bannières, cadres et animations.',
      import:
        'Vous lisez plus que les {{readingEntries}} séries de la formule gratuite. Avec Pro, tout votre import a sa place.',
      settings: 'Pour celles et ceux qui ont toujours une série de plus en cours.',
    },
    benefits: {
      reading: 'Séries en cours illimitées',
      lists: 'Listes illimitées',
      cosmetics: 'Bannières, cadres et animations au complet',
    },
    planChoice: 'Période de facturation',
    periods: { yearly: 'Annuel', monthly: 'Mensuel' },
    perPeriod: { yearly: 'par an', monthly: 'par mois' },
    saving: '−{{percent}} %',
    trialBadge: '{{dayCount}} jours gratuits',
    startTrial: 'Commencer l’essai gratuit',
    subscribe: 'S’abonner',
    trialTerms: 'Gratuit pendant {{dayCount}} jours, puis {{price}}.',
    renewalTerms:
      'Facturé sur votre compte Apple. Renouvellement automatique, sauf résiliation dans les Réglages au moins 24 heures avant la fin de la période.',
    terms: 'Conditions d’utilisation',
    privacy: 'Confidentialité',
    restore: 'Restaurer les achats',
    restored: 'Votre abonnement est restauré.',
    nothingToRestore: 'Ce compte Apple n’a aucun abonnement actif.',
    restoreFailed: 'Impossible de restaurer vos achats. Vérifiez votre connexion, puis réessayez.',
    purchaseFailed: 'L’achat n’a pas abouti. Vérifiez votre connexion, puis réessayez.',
    welcome: 'Bienvenue dans Pro',
    checkAgain: 'Vérifier à nouveau',
    pending: {
      title: 'Achat en attente',
      verification:
        'Nous le confirmons auprès d’Apple, même si vous quittez cet écran. D’ici là, les limites gratuites s’appliquent.',
      approval:
        'Pro commencera après l’accord de l’organisateur de votre famille. D’ici là, les limites gratuites s’appliquent.',
    },
    unavailable: {
      no_store: {
        title: 'Pro ne peut pas être acheté sur cet appareil',
        message:
          'Il est vendu sur l’App Store d’Apple. Si vous l’avez pris sur un iPhone, saisissez votre code de récupération dans les Réglages pour en profiter ici aussi.',
      },
      disabled: {
        title: 'Les achats sont désactivés',
        message: 'Pro n’est pas en vente pour le moment. La formule gratuite reste disponible.',
      },
      failed: {
        title: 'Impossible de charger les prix',
        message: 'Vérifiez votre connexion, puis réessayez.',
      },
    },
    status: {
      pro: 'Pro est actif',
      free: 'Séries et listes illimitées, et tous les styles de profil',
      trial: 'Essai gratuit jusqu’au {{date}}',
      renews: '{{period}}, renouvellement le {{date}}',
      paidUntil: 'Jusqu’au {{date}}',
      ends: 'Prend fin le {{date}}',
      billingProblem:
        'Votre dernier paiement a échoué. Mettez à jour votre moyen de paiement auprès d’Apple.',
    },
    manage: 'Gérer l’abonnement',
    manageHint: 'Changer de formule ou résilier',
    manageFailed: 'Ouvrez votre compte Apple dans les réglages du système pour gérer l’abonnement.',
  },
});
