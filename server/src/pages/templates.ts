import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';

/** Returns a function that sends a template of `directory`. `<%= %>` escapes its value. */
export function createPageSender(directory: string) {
  const eta = new Eta({ views: directory, cache: true });
  return (reply: FastifyReply, template: string, data: object) =>
    reply.type('text/html; charset=utf-8').send(eta.render(template, data));
}
