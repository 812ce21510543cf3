import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

// Built once; @fastify/helmet rebuilds it for each request.
const applyHelmet = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: ["'self'"],
      fontSrc: ["'self'"],
      imgSrc: ["'self'", 'data:'],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // The web app runs on another origin and draws covers from this one.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  referrerPolicy: { policy: 'same-origin' },
});

export const setSecurityHeaders: onRequestHookHandler = (request, reply, done) => {
  applyHelmet(request.raw, reply.raw, () => done());
};
