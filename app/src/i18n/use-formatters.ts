import type { Language } from '@tracker/core/language';
import { createNameKey } from '@tracker/core/search/fold';
import { useTranslation } from 'react-i18next';
import { genres } from './strings/genres.ts';

const COMPACT_SUFFIXES = {
  en: { thousand: 'K', million: 'M' },
  fr: { thousand: '\u00a0k', million: '\u00a0M' },
};

function createFormatters(language: Language) {
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const ratingFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const chapterFormat = new Intl.NumberFormat(language, { useGrouping: false });
  const dateFormat = new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const genreNames: Record<string, string> = genres[language];
  const { thousand, million } = COMPACT_SUFFIXES[language];

  return {
    formatNumber: (value: number) => numberFormat.format(value),
    formatRating: (rating: number) => ratingFormat.format(rating),
    formatChapter: (chapter: number) => chapterFormat.format(chapter),
    formatDate: (time: number | Date) => dateFormat.format(time),
    formatGenre: (genre: string) => genreNames[createNameKey(genre)] ?? genre,
    // Hermes on iOS lacks Intl's compact notation.
    formatCompactNumber: (value: number) => {
      if (value >= 999_500) return numberFormat.format(value / 1_000_000) + million;
      if (value >= 10_000) return numberFormat.format(Math.round(value / 1_000)) + thousand;
      return numberFormat.format(value);
    },
  };
}

const FORMATTERS = { en: createFormatters('en'), fr: createFormatters('fr') };

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'fr' ? 'fr' : 'en';
}

export function useFormatters() {
  return FORMATTERS[useLanguage()];
}
