import { z } from 'zod';
import { accountSettings } from './accounts/settings.ts';
import { catalogueSettings } from './catalogue/settings.ts';
import { notificationSettings } from './notifications/settings.ts';
import { commaSeparatedSchema, ConfigError } from './settings-support.ts';
import { subscriptionSettings } from './subscriptions/settings.ts';

const MIN_SIGNING_KEY_LENGTH = 43;
const MIN_SIGNING_KEY_DISTINCT_CHARACTERS = 12;

function isStrongKey(key: string): boolean {
  const isRepeatedPattern = /^(.+)\1+$/.test(key);
  return (
    key.length >= MIN_SIGNING_KEY_LENGTH &&
    new Set(key).size >= MIN_SIGNING_KEY_DISTINCT_CHARACTERS &&
    !isRepeatedPattern
  );
}

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'Expected an IP address, a CIDR range, loopback, linklocal or uniquelocal',
);

export const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  SESSION_SIGNING_KEY: z
    .string()
    .refine(isStrongKey, 'Expected 32 random bytes; generate them with: openssl rand -base64 32'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  JOURNAL_DIRECTORY: z.string(),
  CONTACT_EMAIL: z.email().optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(10),
  CORS_ORIGINS: commaSeparatedSchema.default([]),
  TRUSTED_PROXIES: commaSeparatedSchema.pipe(z.array(proxySchema)).default([]),
  RATE_LIMITS: z.stringbool().default(true),
  ...catalogueSettings,
  ...accountSettings,
  ...subscriptionSettings,
  ...notificationSettings,
});
export type Config = z.infer<typeof configSchema>;

type Environment = Record<string, string | undefined>;

/** Throws a ConfigError that names every missing or invalid setting, and never its value. */
export function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: Environment) {
  const providedSettings = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(providedSettings), {
    error: (issue) => (issue.input === undefined ? 'Missing' : undefined),
  });
  if (result.success) return result.data;
  throw new ConfigError(
    result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`),
  );
}

export function parseConfig(environment: Environment): Config {
  const config = parseSettings(configSchema, environment);
  // The server speaks only HTTP. Without the setting, all readers would share the proxy's limits.
  const isBehindProxy = config.PUBLIC_URL.startsWith('https:');
  if (isBehindProxy && config.RATE_LIMITS && config.TRUSTED_PROXIES.length === 0) {
    throw new ConfigError([
      'TRUSTED_PROXIES: Missing; name the proxy that serves the https PUBLIC_URL, such as loopback or 10.0.0.0/8',
    ]);
  }
  return config;
}
