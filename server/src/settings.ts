import { isIP } from 'node:net';
import * as z from 'zod';
import { isLoopbackHost, isPrivateHost } from './privateHosts';
import { Problem } from './problem';

function address(
  protocol: RegExp,
  example: string,
  isSafe: (url: URL) => boolean = () => true,
  whenUnsafe?: string,
): z.ZodType<string, string> {
  return z
    .string()
    .refine(
      text => URL.canParse(text) && protocol.test(new URL(text).protocol),
      { error: `must be an address such as ${example}`, abort: true },
    )
    .refine(text => isSafe(new URL(text)), whenUnsafe);
}

const withoutFinalSlash = (url: string): string => url.replace(/\/$/, '');

const secureAddress = address(
  /^https?:$/,
  'http://localhost:8080',
  url => url.protocol === 'https:' || isPrivateHost(url.hostname),
  'must use https, because its host is public',
);
const serviceAddress = secureAddress.transform(withoutFinalSlash);

function list(entry: RegExp, rule: string): z.ZodType<string[]> {
  return z
    .string()
    .default('')
    .transform(text => text.toLowerCase().match(/[^\s,]+/g) ?? [])
    .refine(entries => entries.every(each => entry.test(each)), rule);
}

function wholeNumber(
  min: number,
  max: number,
  fallback: number,
): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int().min(min).max(max).default(fallback);
}

const proxyAddressSchema = z
  .union([
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ])
  .refine(value => !value.endsWith('/0'));

function isProxyList(value: string): boolean {
  return value
    .split(',')
    .every(entry => proxyAddressSchema.safeParse(entry.trim()).success);
}

const settingsSchema = z.object({
  DATABASE_URL: address(
    /^postgres(ql)?:$/,
    'postgres://user:password@localhost:5432/binnacle',
    url =>
      isPrivateHost(url.hostname) ||
      /^(require|verify-)/.test(url.searchParams.get('sslmode') ?? ''),
    'must end in ?sslmode=verify-full, because its host is public',
  ),
  HOST: z
    .string()
    .refine(
      host => host === 'localhost' || isIP(host) !== 0,
      'must be an IP address such as 127.0.0.1 or 0.0.0.0',
    )
    .default('127.0.0.1'),
  PORT: wholeNumber(1, 65_534, 4100),
  PUBLIC_URL: address(
    /^https?:$/,
    'https://binnacle.example.org',
    url =>
      (url.protocol === 'https:' || isLoopbackHost(url.hostname)) &&
      url.href === `${url.origin}/`,
    'must have no path, and use https unless it is loopback',
  )
    .transform(url => new URL(url).origin)
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      isProxyList,
      'must list IP addresses or ranges, such as loopback,172.17.0.0/16',
    )
    .default('loopback'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], {
      error: 'must be debug, info, warn, error or silent',
    })
    .default('info'),
  SECRET_KEY: z
    .string()
    .min(32, 'needs 32 characters or more; try `openssl rand -hex 32`'),
  MODEL_URL: serviceAddress,
  MODEL_NAME: z.string(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_CONTEXT: wholeNumber(2048, 10_000_000, 4096),
  MODEL_CONCURRENCY: wholeNumber(1, 1024, 1),
  SEARCH_URL: serviceAddress.optional(),
  SEARCH_API_KEY: z.string().optional(),
  WEATHER_URL: serviceAddress.optional(),
  GEOCODER_URL: serviceAddress.optional(),
  WEATHER_API_KEY: z.string().optional(),
  FETCH_ALLOW: list(/^[^/]+:\d+$/, 'must list host:port pairs'),
  SMTP_URL: address(
    /^smtps?:$/,
    'smtps://user:password@mail.example.org',
  ).optional(),
  MAIL_FROM: z.string().optional(),
  ALLOWED_EMAILS: list(/^[^@]*@[^@]+$/, 'must list addresses or @domains'),
  // An issuer is compared exactly, so its final slash stays.
  OIDC_ISSUER: secureAddress.optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema> & { PUBLIC_URL: string };

type Environment = Record<string, string | undefined>;

function missingForSignIn(env: Environment): string[] {
  const [needed, reason] = env.OIDC_ISSUER
    ? [['OIDC_CLIENT_ID'], 'OIDC_ISSUER needs it']
    : [
        ['SMTP_URL', 'MAIL_FROM', 'ALLOWED_EMAILS'],
        'sign-in needs it unless OIDC_ISSUER is set',
      ];
  return needed
    .filter(name => !env[name])
    .map(name => `${name} is missing; ${reason}`);
}

/** Throws one Problem that names every missing or bad setting, and no value. */
export function readSettings(
  env: Environment,
  handedIn: { codeDelivery?: boolean } = {},
): Settings {
  const set = Object.fromEntries(Object.entries(env).filter(([, v]) => v));
  const { data, error } = settingsSchema.safeParse(set, {
    error: issue => (issue.input === undefined ? 'is missing' : undefined),
  });
  const faults = [
    ...(error?.issues ?? []).map(
      ({ path, message }) => `${path.join('.')} ${message}`,
    ),
    ...(handedIn.codeDelivery && !env.OIDC_ISSUER ? [] : missingForSignIn(env)),
  ];
  if (!data || faults.length > 0) {
    throw new Problem(
      'bad_settings',
      ['Fix these in the environment or in .env:', ...faults].join('\n  '),
    );
  }
  const PUBLIC_URL = data.PUBLIC_URL ?? `http://localhost:${data.PORT}`;
  return { ...data, PUBLIC_URL };
}
