import type { FastifyInstance } from 'fastify';

export interface StandInOptions {
  /** The loopback HTTP server that all stand-ins share; each registers routes under its prefix. */
  http: FastifyInstance;
  standInUrl: string;
  serverUrl: string;
  /** For state that survives a restart. */
  dataDirectory: string;
  getTime: () => number;
}

export interface StandIn {
  /** Server settings that point at this stand-in. */
  settings?: Record<string, string>;
  /** Escaped HTML for the control page. Forms post to the stand-in, which redirects to `/`. */
  renderControlSection?: () => string;
}
