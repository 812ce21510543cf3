import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { registerAsset } from './assets.ts';

const FONT_MODULES = {
  'display.woff2': '@fontsource/dela-gothic-one/files/dela-gothic-one-latin-400-normal.woff2',
  'body.woff2': '@fontsource-variable/figtree/files/figtree-latin-wght-normal.woff2',
};

/** The stylesheet, icon and fonts that every server-rendered page shares. */
export function registerPageAssets(app: FastifyInstance): void {
  registerAsset(app, 'base.css', new URL('base.css', import.meta.url));
  registerAsset(app, 'icon.svg', new URL('icon.svg', import.meta.url));
  const require = createRequire(import.meta.url);
  for (const [name, specifier] of Object.entries(FONT_MODULES)) {
    registerAsset(app, name, pathToFileURL(require.resolve(specifier)));
  }
}
