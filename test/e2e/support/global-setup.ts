import path from 'node:path';
import { ROOT_DIRECTORY, runExpo } from '../../support/web-build.ts';

export const WEB_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

/** SKIP_WEB_BUILD=1 reuses the previous export, for a change that touches only tests. */
export default async function exportWebBuild() {
  if (process.env.SKIP_WEB_BUILD) return;
  await runExpo('dev', [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    WEB_BUILD_DIRECTORY,
  ]);
}
