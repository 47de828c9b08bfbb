import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import { isEncryptedOrLocal } from '@lanyard/core/rules/addresses';
import { z } from 'zod';

const REQUIRED = 'is required';
const required = z.string(REQUIRED).trim();

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({
    protocol,
    error: ({ input }) => (input ? `must be an address such as ${example}` : REQUIRED),
  });
}

// `pipe` skips the refinements for an unparsable URL. `abort: true` would also skip the cross-field checks.
const webAddress = address(/^https?$/, 'https://example.com').pipe(
  z.string().refine(isEncryptedOrLocal, 'must use https unless it is loopback'),
);

const json = required.transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('must be JSON');
    return z.NEVER;
  }
});

function isTimeZone(timeZone: string): boolean {
  try {
    // PostgreSQL reads an offset or an abbreviation otherwise than JavaScript does, so only names pass.
    return /^(UTC|\w+\/.+)$/.test(timeZone) && !!new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
}

function isWritableDirectory(path: string): boolean {
  try {
    mkdirSync(path, { recursive: true, mode: 0o700 });
    accessSync(path, constants.W_OK);
    return true;
  } catch {
    return false;
  }
}

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

function isProxyList(list: string): boolean {
  return list.split(',').every((proxy) => proxyAddress.safeParse(proxy.trim()).success);
}

export const databaseSettings = z.object({ DATABASE_URL: required });

export const serverSettings = databaseSettings
  .extend({
    HOST: required.default('127.0.0.1'),
    PORT: z.coerce.number('must be a port number').int().min(1).max(65_535).default(3000),
    PUBLIC_URL: webAddress
      .refine((url) => new URL(url).pathname === '/', 'must have no path')
      .transform((url) => new URL(url).origin),
    TLS_CERT_FILE: required.refine(existsSync, 'names no file').optional(),
    TLS_KEY_FILE: required.refine(existsSync, 'names no file').optional(),
    TRUST_PROXY: required
      .refine(isProxyList, 'must list the proxy’s addresses or ranges, such as 127.0.0.1')
      .optional(),
    SECRET_KEY: required.min(32, 'must have 32 characters or more'),
    COMPANY_NAME: required,
    COMPANY_TIME_ZONE: required.refine(isTimeZone, 'must be a time zone such as Asia/Singapore'),
    COMPANY_CURRENCY: required.toUpperCase().regex(/^[A-Z]{3}$/, 'must be a three-letter code such as SGD'),
    ENTRA_TENANT_ID: required.toLowerCase().pipe(z.guid('must be the tenant’s GUID')),
    ENTRA_CLIENT_ID: required,
    ENTRA_AUTHORITY: webAddress
      .transform((url) => url.replace(/\/+$/, ''))
      .default('https://login.microsoftonline.com'),
    SMS_URL: webAddress,
    SMS_ENCODING: z.enum(['json', 'form', 'query'], 'must be json, form or query').default('json'),
    SMS_TO_FIELD: required.default('to'),
    SMS_TEXT_FIELD: required.default('text'),
    SMS_FIELDS: json.pipe(z.record(z.string(), z.unknown(), 'must be a JSON object')).default({}),
    SMS_AUTHORIZATION: required.optional(),
    SMTP_URL: address(/^smtps?$/, 'smtp://mail.example.com:587'),
    MAIL_FROM: required.includes('@', 'must be an e-mail address'),
    MEDIA_DIR: required.refine(isWritableDirectory, 'must be a directory that this user can write to'),
    IOS_APP_ID: required
      .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be the team ID, a dot and the bundle identifier')
      .optional(),
    ANDROID_PACKAGE: required.default('app.lanyard.staff'),
    ANDROID_CERT_SHA256: required
      .toUpperCase()
      .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be 32 hex pairs separated by colons')
      .optional(),
  })
  .superRefine(
    ({ PUBLIC_URL, TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY }, context) => {
      const fault = (name: string, message: string): void =>
        context.addIssue({ code: 'custom', path: [name], message });
      if (TLS_CERT_FILE && !TLS_KEY_FILE) fault('TLS_KEY_FILE', 'is required with TLS_CERT_FILE');
      if (TLS_KEY_FILE && !TLS_CERT_FILE) fault('TLS_CERT_FILE', 'is required with TLS_KEY_FILE');
      if (String(PUBLIC_URL).startsWith('https:') && !TLS_CERT_FILE && !TRUST_PROXY) {
        fault(
          'TRUST_PROXY',
          'must name the proxy that serves TLS, unless TLS_CERT_FILE and TLS_KEY_FILE are set',
        );
      }
    },
    { when: () => true },
  );

export type Settings = z.output<typeof serverSettings>;

/** Reads the environment and `.env`. A wrong setting ends the process, naming every fault. */
export function readSettings<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  if (existsSync('.env')) process.loadEnvFile();
  const given = Object.entries(process.env).filter(([, value]) => value?.trim());
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  return error
    ? exitWithErrors(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`))
    : data;
}

export function exitWithErrors(messages: string[]): never {
  console.error(['Lanyard cannot start because these settings are invalid:', ...messages].join('\n  '));
  process.exit(1);
}
