import type { Language } from '@tracker/core/language';

/** `original` is the language of first publication. */
export type Edition = Language | 'original';

/** Domains of licensed platforms, by the edition that each one serves by default. */
const PLATFORM_DOMAINS: [Edition, string[]][] = [
  [
    'en',
    [
      'bilibilicomics.com',
      'comikey.com',
      'copincomics.com',
      'inkr.com',
      'lezhinus.com',
      'mangatoon.mobi',
      'manta.net',
      'netcomics.com',
      'pocketcomics.com',
      'tapas.io',
      'tappytoon.com',
      'webcomicsapp.com',
      'webnovel.com',
      'webtoons.com',
    ],
  ],
  ['fr', ['delitoon.com', 'izneo.com', 'ono.live']],
  [
    'original',
    [
      'ac.qq.com',
      'bomtoon.com',
      'comic.naver.com',
      'comico.kr',
      'creative-comic.tw',
      'dongmanmanhua.cn',
      'iqiyi.com',
      'kuaikanmanhua.com',
      'lezhin.com',
      'manga.bilibili.com',
      'mrblue.com',
      'page.kakao.com',
      'piccoma.com',
      'ridibooks.com',
      'series.naver.com',
      'toomics.com',
      'webtoon.kakao.com',
    ],
  ],
];

/** The default edition of the official platform at `hostname`; undefined for any other host. */
export function findPlatformEdition(hostname: string): Edition | undefined {
  const matchesHost = (domain: string) => hostname === domain || hostname.endsWith(`.${domain}`);
  return PLATFORM_DOMAINS.find(([, domains]) => domains.some(matchesHost))?.[0];
}
