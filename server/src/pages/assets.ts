import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.woff2': 'font/woff2',
};

/** Serves the file at `fileUrl` as `/assets/<name>`. */
export function registerAsset(app: FastifyInstance, name: string, fileUrl: string | URL): void {
  const content = readFileSync(new URL(fileUrl));
  const headers = {
    'content-type': CONTENT_TYPES[path.extname(name)],
    'cache-control': 'public, max-age=3600',
  };
  app.get(`/assets/${name}`, { config: { access: 'public' }, schema: { hide: true } }, (_, reply) =>
    reply.headers(headers).send(content),
  );
}
