import { defineStrings } from '../define-strings.ts';

export const hiatus = defineStrings({
  en: {
    invitation: {
      title: 'Seen a new chapter?',
      message: 'Tell us when this series is back, and we’ll tell everyone who is waiting.',
    },
    reportAction: 'Report return from hiatus',
    report: {
      pending: {
        title: 'Your report is pending',
        message: 'Sent on {{date}}. A moderator will check it.',
      },
      confirmed: {
        title: 'Your report was confirmed',
        message: 'The return was confirmed on {{date}}. Thank you!',
      },
      rejected: {
        title: 'Your report was not confirmed',
        message: 'As of {{date}}, we found no sign of a return.',
      },
    },
    sheet: {
      title: 'Report a return',
      explanation:
        'A moderator checks your report. Once it is confirmed, readers who have this series on hold are told.',
      evidenceLabel: 'Evidence link (optional)',
      evidenceHint: 'A link to the new chapter or an announcement speeds things up.',
      submit: 'Send report',
      notOnHiatus: 'This series is no longer on hiatus.',
    },
    returns: {
      title: 'Back from hiatus',
      since: 'Back since {{date}}',
      stoppedAt: 'You stopped at Ch. {{chapter}}',
      dismiss: 'Dismiss the return of {{title}}',
    },
  },
  fr: {
    invitation: {
      title: 'Un nouveau chapitre est sorti ?',
      message: 'Signalez-nous la reprise, et nous préviendrons tous ceux qui l’attendent.',
    },
    reportAction: 'Signaler la fin du hiatus',
    report: {
      pending: {
        title: 'Votre signalement est en attente',
        message: 'Envoyé le {{date}}. La modération va le vérifier.',
      },
      confirmed: {
        title: 'Votre signalement a été confirmé',
        message: 'Reprise confirmée le {{date}}. Merci !',
      },
      rejected: {
        title: 'Votre signalement n’a pas été confirmé',
        message: 'Au {{date}}, nous n’avons trouvé aucun signe de reprise.',
      },
    },
    sheet: {
      title: 'Signaler une reprise',
      explanation:
        'La modération vérifie votre signalement. S’il est confirmé, les lecteurs qui ont mis cette série en pause sont prévenus.',
      evidenceLabel: 'Lien vers une source (facultatif)',
      evidenceHint: 'Un lien vers le chapitre ou l’annonce accélère la vérification.',
      submit: 'Envoyer le signalement',
      notOnHiatus: 'Cette série n’est plus en hiatus.',
    },
    returns: {
      title: 'De retour après un hiatus',
      since: 'Reprise le {{date}}',
      stoppedAt: 'Vous en étiez au ch. {{chapter}}',
      dismiss: 'Masquer le retour de {{title}}',
    },
  },
});
