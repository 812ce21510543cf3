import { httpUrlSchema } from '@tracker/core/http-url';
import { createNameKey } from '@tracker/core/search/fold';
import { listDescriptionLinks, type DescriptionLink } from './description-links.ts';
import { findPlatformEdition, type Edition } from './official-platforms.ts';

// "Webnovel" alone is a platform that also publishes comics.
const NOVEL_CONTEXT = /\bnovels?\b|original webnovel/i;
const NOVEL_URL = /\/novels?\/|webnovel\.com\/(?!comic\/)/i;
const ADULT_CONTEXT = /\b(r ?1[89]|adult|mature|uncensored|uncut|steamy)\b|\b1[89]\+/i;
const ADULT_URL = /(\/|%2F)adult(\/|\?|%3F|$)|((?<!im|pre)mature|uncensored|steamy|r19)(\/|\?|$)/i;
const OTHER_LANGUAGE_CONTEXT =
  /\b(chinese|german|indonesian|italian|japanese|korean|portuguese|russian|spanish|thai|vietnamese)\b/i;
const URL_LANGUAGE = /^https?:\/\/(?:[^/]+\/(?:web\/)?)?(de|en|es|fr|id|it|ja|ko|pt|th|zh)[-./]/;

interface OfficialLink {
  url: string;
  edition: Edition;
}

/** Undefined for a translation into a language that the app does not offer. */
function findEdition({ url, label, context }: DescriptionLink, platformEdition: Edition) {
  if (/\b(french|français)/i.test(context)) return 'fr';
  if (/\benglish\b/i.test(context)) return 'en';
  if (/\boriginal\b/i.test(context)) return 'original';
  if (OTHER_LANGUAGE_CONTEXT.test(context)) return undefined;

  // Any other link in the synopsis may point to a sequel or to another work of the author.
  const isPlatformLabel = label !== '' && new URL(url).hostname.includes(createNameKey(label));
  if (!/\bofficial\b/i.test(context) && !isPlatformLabel) return undefined;
  const urlLanguage = URL_LANGUAGE.exec(url)?.[1];
  if (!urlLanguage) return platformEdition;
  return urlLanguage === 'en' || urlLanguage === 'fr' ? urlLanguage : undefined;
}

function classifyLink(link: DescriptionLink): OfficialLink | undefined {
  if (!httpUrlSchema.safeParse(link.url).success) return undefined;
  if (NOVEL_CONTEXT.test(link.context) || NOVEL_URL.test(link.url)) return undefined;
  if (ADULT_CONTEXT.test(link.context) || ADULT_URL.test(link.url)) return undefined;

  const { hostname, pathname, search, hash } = new URL(link.url);
  const platformEdition = findPlatformEdition(hostname);
  const edition = platformEdition && findEdition(link, platformEdition);
  return edition && { url: `https://${hostname}${pathname}${search}${hash}`, edition };
}

/** `officialUrl` is the English edition, or else the original one. */
export function findOfficialLinks(description: string) {
  const links = listDescriptionLinks(description).flatMap((link) => classifyLink(link) ?? []);
  const findUrl = (edition: Edition) => links.find((link) => link.edition === edition)?.url ?? null;
  return { officialUrl: findUrl('en') ?? findUrl('original'), officialUrlFr: findUrl('fr') };
}
