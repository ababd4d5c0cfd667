import path from 'node:path';
import { z } from 'zod';
import { SetupError } from './process/setup-error.ts';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const commaSeparatedListSchema = z
  .string()
  .transform((value) => value.split(',').map((item) => item.trim()));

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const trustProxySchema = z.union(
  [
    z.coerce.number().int().min(0),
    z.stringbool(),
    commaSeparatedListSchema.pipe(z.array(proxyAddressSchema)),
  ],
  'Expected a hop count, true, false, or a list of addresses, subnets or "loopback"',
);

/** A browser's Origin header has no path, so "https://example.com/" would never match as written. */
const originSchema = z
  .url({ protocol: /^https?$/, error: 'Expected origins such as https://console.example.com' })
  .transform((url) => new URL(url).origin);

const configSchema = z
  .object({
    DATABASE_URL: z
      .string('Not set. Expected a postgres:// connection URL')
      .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// connection URL'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    MEDIA_DIRECTORY: z.string().default('media'),
    TIME_ZONE: z.string().refine(isTimeZone, 'Expected an IANA time zone').default('UTC'),
    COMPANY_NAME: z.string().max(120).default('Plenum'),
    CURRENCY: z
      .string()
      .regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code such as EUR')
      .default('USD'),
    TELEMETRY_RETENTION_DAYS: z.coerce.number().int().min(1).optional(),
    TRUST_PROXY: trustProxySchema.default(false),
    CORS_ORIGINS: commaSeparatedListSchema.pipe(z.array(originSchema)).default([]),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    host: variables.HOST,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    timeZone: variables.TIME_ZONE,
    companyName: variables.COMPANY_NAME,
    currency: variables.CURRENCY,
    telemetryRetentionDays: variables.TELEMETRY_RETENTION_DAYS,
    trustProxy: variables.TRUST_PROXY,
    corsOrigins: variables.CORS_ORIGINS,
    logLevel: variables.LOG_LEVEL,
  }));

export type Config = z.output<typeof configSchema>;

/** Validates the environment variables. An empty variable counts as unset. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;

  const reasons = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new SetupError(`Invalid configuration. ${reasons.join('; ')}`);
}
