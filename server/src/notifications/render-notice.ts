import type { PushChannelId, PushData } from '@tracker/core/api/notifications';
import type { Language } from '@tracker/core/language';
import type { Notice } from './notice.ts';

// Code points, unlike graphemes, bound the size: Expo refuses a push above 4,096 bytes.
const MAX_TITLE_CODE_POINTS = 80;

interface PushContent {
  title: string;
  body: string;
  channelId: PushChannelId;
  data: PushData;
}

const ENGLISH_TEXTS = {
  returnTitle: (title: string) => `${title} is back`,
  returnBody: 'The hiatus is over. Pick up where you stopped.',
  reminderTitle: (title: string, chapter: string) => `${title} reached chapter ${chapter}`,
  reminderBody: 'The chapters have piled up. Pick up where you stopped.',
  digestTitle: (count: number) => (count === 1 ? '1 new chapter' : `${count} new chapters`),
  otherSeries: (count: number) => `${count} more`,
};

const TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  fr: {
    returnTitle: (title) => `${title} est de retour`,
    returnBody: 'Le hiatus est terminé. Reprenez là où vous en étiez.',
    reminderTitle: (title, chapter) => `${title} a atteint le chapitre ${chapter}`,
    reminderBody: 'Les chapitres se sont accumulés. Reprenez là où vous en étiez.',
    digestTitle: (count) => (count === 1 ? '1 nouveau chapitre' : `${count} nouveaux chapitres`),
    otherSeries: (count) => (count === 1 ? '1 autre' : `${count} autres`),
  },
};

function shortenTitle(title: string): string {
  const codePoints = [...title];
  if (codePoints.length <= MAX_TITLE_CODE_POINTS) return title;
  return `${codePoints.slice(0, MAX_TITLE_CODE_POINTS).join('')}…`;
}

export function renderNotice(notice: Notice, language: Language): PushContent {
  const texts = TEXTS[language];
  switch (notice.kind) {
    case 'return':
      return {
        title: texts.returnTitle(shortenTitle(notice.title)),
        body: texts.returnBody,
        channelId: 'returns',
        data: { kind: notice.kind, seriesId: notice.seriesId },
      };
    case 'reminder': {
      const chapter = notice.chapter.toLocaleString(language, { useGrouping: false });
      return {
        title: texts.reminderTitle(shortenTitle(notice.title), chapter),
        body: texts.reminderBody,
        channelId: 'chapters',
        data: { kind: notice.kind, seriesId: notice.seriesId },
      };
    }
    case 'digest': {
      const names = notice.titles.map(shortenTitle);
      const otherCount = notice.seriesCount - names.length;
      if (otherCount > 0) names.push(texts.otherSeries(otherCount));
      return {
        title: texts.digestTitle(notice.chapterCount),
        body: new Intl.ListFormat(language).format(names),
        channelId: 'chapters',
        data: { kind: notice.kind },
      };
    }
  }
}
