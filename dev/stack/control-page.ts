import { createPageSender } from '@tracker/server/pages/templates';
import { registerPageAssets } from '@tracker/server/pages/shared-assets';
import type { FastifyInstance } from 'fastify';
import type { StandIn } from './stand-in.ts';

export function registerControlPage(http: FastifyInstance, standIns: readonly StandIn[]): void {
  const sendPage = createPageSender(import.meta.dirname);
  registerPageAssets(http);
  http.get('/', (_, reply) => {
    const sections = standIns.flatMap((standIn) => standIn.renderControlSection?.() ?? []);
    return sendPage(reply, 'control-page', { sections });
  });
}
