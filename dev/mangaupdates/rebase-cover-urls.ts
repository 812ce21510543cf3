import type { Stack } from '../stack/start-stack.ts';

const LOOPBACK_ORIGIN_PATTERN = String.raw`^http://127\.0\.0\.1:\d+`;

/** Stored cover URLs hold the stand-in's port, which may differ from that of an earlier run. */
export async function rebaseCoverUrls({
  context,
  standInUrl,
}: Pick<Stack, 'context' | 'standInUrl'>) {
  await context.pool.query(
    `update series set source_cover_url = regexp_replace(source_cover_url, $1, $2)
     where source_cover_url ~ $1 and not starts_with(source_cover_url, $2 || '/')`,
    [LOOPBACK_ORIGIN_PATTERN, standInUrl],
  );
}
