import path from 'node:path';
import { LANGUAGES, languageSchema, type Language } from '@tracker/core/language';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { z } from 'zod';
import { createPageSender } from './templates.ts';

export const APP_NAME = 'Webtoon Reading Tracker';

const LAYOUT_STRINGS = {
  en: {
    terms: 'Terms of Use',
    privacy: 'Privacy Policy',
    otherLanguage: { code: 'fr', name: 'Français' },
  },
  fr: {
    terms: 'Conditions d’utilisation',
    privacy: 'Politique de confidentialité',
    otherLanguage: { code: 'en', name: 'English' },
  },
};

const languageQuerySchema = z.object({ lang: languageSchema });
const sendPage = createPageSender(path.dirname(import.meta.dirname));

/** The `lang` query parameter, else the Accept-Language header, else English. */
export function resolvePageLanguage(request: FastifyRequest): Language {
  const requestedLanguage =
    languageQuerySchema.safeParse(request.query).data?.lang ??
    new Negotiator(request).language([...LANGUAGES]);
  return languageSchema.catch('en').parse(requestedLanguage);
}

/** Sends a template that uses `public-layout.eta`. `template` is relative to `server/src`. */
export function sendPublicPage(
  reply: FastifyReply,
  template: string,
  createData: (language: Language) => object,
) {
  const language = resolvePageLanguage(reply.request);
  reply.headers({ 'content-language': language, vary: 'accept-language' });
  return sendPage(reply, template, {
    language,
    appName: APP_NAME,
    layoutStrings: LAYOUT_STRINGS[language],
    ...createData(language),
  });
}
