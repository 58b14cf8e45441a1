/** Reads the production settings from environment variables. */
import { z } from 'zod';
import type { SmtpSettings } from './adapters/mailer';

const MIN_SESSION_SECRET_LENGTH = 32;
const PORT_MESSAGE = 'must be a whole number from 1 to 65535';

export interface Configuration {
  databaseUrl: string;
  sessionSecret: string;
  publicUrl: string;
  host: string;
  port: number;
  mediaDirectory: string;
  trustedProxies: string[];
  smtp: SmtpSettings;
}

/** Its message has one line per fault. It never repeats a value, which may be a secret. */
export class ConfigurationError extends Error {}

const portSchema = z
  .string(PORT_MESSAGE)
  .refine((text) => /^[1-9]\d*$/.test(text) && Number(text) <= 65_535, PORT_MESSAGE)
  .transform(Number);

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const SECRET_MESSAGE = `must have at least ${MIN_SESSION_SECRET_LENGTH} characters; generate one with: openssl rand -base64 32`;
const DATABASE_URL_MESSAGE = 'must be a URL such as postgres://user:password@host:5432/database';
const SENDER_MESSAGE = 'must be the sender of emails, such as Drying Log <alerts@example.com>';

const databaseVariablesSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
});

const serverVariablesSchema = databaseVariablesSchema
  .extend({
    SESSION_SECRET: z.string(SECRET_MESSAGE).min(MIN_SESSION_SECRET_LENGTH, SECRET_MESSAGE),
    PUBLIC_URL: z.url({
      protocol: /^https?$/,
      error: 'must be the address that browsers use, such as https://drying.example.com',
    }),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(3000),
    MEDIA_DIRECTORY: z.string('must be the directory that stores logos and photos'),
    TRUST_PROXY: z
      .string()
      .transform((text) => text.split(',').map((address) => address.trim()))
      .refine(
        (addresses) => addresses.every((address) => proxyAddressSchema.safeParse(address).success),
        'must list the IP addresses or CIDR ranges of the proxies, such as 127.0.0.1,10.0.0.0/8',
      )
      .default([]),
    SMTP_HOST: z.string('must be the host name of the mail server'),
    SMTP_PORT: portSchema,
    SMTP_USER: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    SMTP_FROM: z.string(SENDER_MESSAGE).includes('@', SENDER_MESSAGE),
  })
  .refine(({ SMTP_USER, SMTP_PASSWORD }) => !SMTP_USER === !SMTP_PASSWORD, {
    path: ['SMTP_USER'],
    error: 'and SMTP_PASSWORD must be set together',
    when: () => true,
  });

function parseVariables<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv,
): Variables {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new ConfigurationError(faults.join('\n'));
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseVariables(databaseVariablesSchema, environment).DATABASE_URL;
}

export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const variables = parseVariables(serverVariablesSchema, environment);
  const { SMTP_USER: user, SMTP_PASSWORD: password } = variables;
  return {
    databaseUrl: variables.DATABASE_URL,
    sessionSecret: variables.SESSION_SECRET,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    host: variables.HOST,
    port: variables.PORT,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    trustedProxies: variables.TRUST_PROXY,
    smtp: {
      host: variables.SMTP_HOST,
      port: variables.SMTP_PORT,
      from: variables.SMTP_FROM,
      credentials: user && password ? { user, password } : undefined,
    },
  };
}
