import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { registerAsset } from './assets.ts';

const FONT_MODULES = {
  'display.woff2': '@fontsource/dela-gothic-one/files/dela-gothic-one-latin-400-normal.woff2',
  'body.woff2': '@fontsource-variable/figtree/files/figtree-latin-wght-normal.woff2',
};

/** The stylesheets, icon and fonts that the server-rendered pages share. */
export function registerPageAssets(app: FastifyInstance): void {
  for (const name of ['base.css', 'public-layout.css', 'icon.svg']) {
    registerAsset(app, name, new URL(name, import.meta.url));
  }
  const require = createRequire(import.meta.url);
  for (const [name, specifier] of Object.entries(FONT_MODULES)) {
    registerAsset(app, name, pathToFileURL(require.resolve(specifier)));
  }
}
