import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './web-build.ts';

/** The port of the server URL that test and benchmark exports of the production entry contain. */
export const EXPORT_SERVER_PORT = 3900;

export async function exportProductionApp(platforms: readonly string[], outputDirectory: string) {
  // Metro caches inlined settings in TMPDIR; a separate one keeps this URL out of real builds.
  const cacheDirectory = path.join(tmpdir(), 'tracker-production-export');
  await mkdir(cacheDirectory, { recursive: true });
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  await runExpo(
    'app',
    ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      TMPDIR: cacheDirectory,
      EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${EXPORT_SERVER_PORT}`,
    },
  );
}
