import type { Language } from '@tracker/core/language';
import { MAX_REPORT_DETAILS_LENGTH } from '../reports.ts';

const en = {
  formatByline: (displayName: string | null) => `By ${displayName || 'Reader'}`,
  formatSeriesCount: (count: number) => `${count} series`,
  formatReadLabel: (title: string, host: string) => `Read ${title} on ${host}`,
  read: 'Read',
  emptyList: 'No series in this list yet. Come back soon.',
  seriesType: { manhwa: 'Manhwa', manhua: 'Manhua', webtoon: 'Webtoon' },
  pubStatus: {
    ongoing: 'Ongoing',
    hiatus: 'On hiatus',
    finished: 'Finished',
    cancelled: 'Cancelled',
    unknown: '',
  },
  aboutTitle: 'Never lose your chapter',
  aboutText:
    'This list was made with Webtoon Reading Tracker, which keeps your place in every manhwa, manhua and webtoon with one tap.',
  credit: 'Series data from MangaUpdates. Covers belong to their publishers.',
  report: {
    title: 'Report this list',
    introduction:
      'A moderator will review it. The report is anonymous, and the owner won’t see it.',
    reason: 'What is the problem?',
    reasons: {
      hate: 'Hate or harassment',
      sexual: 'Sexual content',
      spam: 'Spam or a scam',
      privacy: 'Someone’s personal information',
      other: 'Something else',
    },
    details: 'Details (optional)',
    invalid: `Choose a reason, and keep the details to ${MAX_REPORT_DETAILS_LENGTH} characters.`,
    submit: 'Send report',
  },
  backToList: 'Back to the list',
  messages: {
    unavailable: {
      title: 'List unavailable',
      text: 'This list is no longer shared, or the link is incomplete. Ask whoever sent it for a new one.',
    },
    reportSent: { title: 'Report sent', text: 'Thank you. A moderator will review this list.' },
    rateLimited: { title: 'Too many requests', text: 'Wait a little, then try again.' },
    failed: { title: 'Something went wrong', text: 'Try again in a moment.' },
  },
};

const fr: typeof en = {
  formatByline: (displayName) => `Par ${displayName || 'Fan de webtoons'}`,
  formatSeriesCount: (count) => `${count} ${count > 1 ? 'séries' : 'série'}`,
  formatReadLabel: (title, host) => `Lire ${title} sur ${host}`,
  read: 'Lire',
  emptyList: 'Cette liste est encore vide. Revenez bientôt.',
  seriesType: en.seriesType,
  pubStatus: {
    ongoing: 'En parution',
    hiatus: 'En hiatus',
    finished: 'Terminée',
    cancelled: 'Annulée',
    unknown: '',
  },
  aboutTitle: 'Ne perdez plus le fil',
  aboutText:
    'Cette liste a été créée avec Webtoon Reading Tracker, qui retient d’un geste où vous en êtes dans chaque manhwa, manhua et webtoon.',
  credit: 'Fiches issues de MangaUpdates. Les couvertures appartiennent à leurs éditeurs.',
  report: {
    title: 'Signaler cette liste',
    introduction:
      'L’équipe de modération l’examinera. Le signalement est anonyme, et l’auteur de la liste ne le verra pas.',
    reason: 'Quel est le problème ?',
    reasons: {
      hate: 'Haine ou harcèlement',
      sexual: 'Contenu sexuel',
      spam: 'Spam ou arnaque',
      privacy: 'Informations personnelles d’un tiers',
      other: 'Autre chose',
    },
    details: 'Précisions (facultatif)',
    invalid: `Choisissez un motif et limitez les précisions à ${MAX_REPORT_DETAILS_LENGTH} caractères.`,
    submit: 'Envoyer le signalement',
  },
  backToList: 'Retour à la liste',
  messages: {
    unavailable: {
      title: 'Liste indisponible',
      text: 'Cette liste n’est plus partagée, ou le lien est incomplet. Demandez-en un nouveau à la personne qui vous l’a envoyé.',
    },
    reportSent: {
      title: 'Signalement envoyé',
      text: 'Merci. L’équipe de modération examinera cette liste.',
    },
    rateLimited: { title: 'Trop de requêtes', text: 'Patientez un peu, puis réessayez.' },
    failed: { title: 'Un problème est survenu', text: 'Réessayez dans un instant.' },
  },
};

export const LIST_PAGE_STRINGS: Record<Language, typeof en> = { en, fr };
export type MessageName = keyof typeof en.messages;
