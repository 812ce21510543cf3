import type { SeriesType } from '@tracker/core/catalogue/series';
import type { CatalogueLine } from '../catalogue-file.ts';
import type { Random } from '../random.ts';
import type { Theme } from './themes.ts';

const AUTHOR_NAMES: Record<SeriesType, { first: string[]; second: string[] }> = {
  manhwa: {
    first: ['Kim', 'Lee', 'Park', 'Choi', 'Jung', 'Kang', 'Yoon', 'Han', 'Seo', 'Baek', 'Ryu'],
    second: [
      'Haneul',
      'Doyun',
      'Seoa',
      'Jiho',
      'Yuna',
      'Taeri',
      'Minjae',
      'Sora',
      'Eunho',
      'Dabin',
    ],
  },
  manhua: {
    first: ['Li', 'Wang', 'Zhang', 'Chen', 'Lin', 'Zhao', 'Shen', 'Tang', 'Gu', 'Mo', 'Bai'],
    second: ['Yun', 'Qingshan', 'Xiaoyu', 'Feng', 'Ruolan', 'Zimo', 'Tianyi', 'Shu', 'Wenjing'],
  },
  webtoon: {
    first: ['Ada', 'Camille', 'Dewi', 'Elio', 'Inès', 'Juno', 'Mali', 'Noor', 'Remy', 'Wren'],
    second: ['Alder', 'Bellamy', 'Castell', 'Duval', 'Hartono', 'Marlowe', 'Okoro', 'Santos'],
  },
};

export function generateAuthor(random: Random, type: SeriesType): string {
  const { first, second } = AUTHOR_NAMES[type];
  return `${random.pickItem(first)} ${random.pickItem(second)}`;
}

/** Fills one template with the same words in each language. */
function generateTranslations(random: Random, theme: Theme): string[] {
  const words = new Map(
    Object.entries(theme.words).map(([slot, choices]) => [slot, random.pickItem(choices)]),
  );
  return random.pickItem(theme.templates).map((template, languageIndex) => {
    const name = template.replace(
      /\{(\w+)\}/g,
      (_, slot: string) => words.get(slot)?.[languageIndex] ?? '',
    );
    return name.charAt(0).toUpperCase() + name.slice(1);
  });
}

export function generateNames(
  random: Random,
  theme: Theme,
  type: SeriesType,
): Pick<CatalogueLine, 'title' | 'aliases'> {
  const [title = '', korean, chinese, french] = generateTranslations(random, theme);
  const aliases: CatalogueLine['aliases'] = [];
  if (korean && type === 'manhwa') aliases.push({ title: korean, lang: 'ko' });
  if (chinese && (type === 'manhua' || random.getBoolean(0.6))) {
    aliases.push({ title: chinese, lang: 'zh' });
  }
  if (french && random.getBoolean(0.6)) aliases.push({ title: french, lang: 'fr' });
  if (random.getBoolean(0.4)) {
    // Fan translations often use an unrelated title.
    const [fanTitle = ''] = generateTranslations(random, theme);
    const [setting = ''] = random.pickItem(theme.words.setting ?? []);
    aliases.push({ title: `${setting}: ${fanTitle}`, lang: 'en' });
  }
  return { title, aliases };
}
