import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

/** A fault that the operator must put right. Its message says how, so it is shown without a stack. */
export class SetupError extends Error {}

const must = (what: string): { error: (issue: { input?: unknown }) => string } => ({
  error: ({ input }) => (input === undefined ? `is not set: give ${what}` : `must be ${what}`),
});

const webAddress = z.url({ protocol: /^https?$/, ...must('an http:// or https:// address') });

const variables = z.object({
  DATABASE_URL: z.string(must('a postgres:// address')).regex(/^postgres(ql)?:\/\//),
  // One only listens, and tasks may hold three.
  DATABASE_CONNECTIONS: z.coerce.number(must('a whole number, 5 or more')).int().min(5).default(12),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(must('a port number')).int().min(0).max(65535).default(3000),
  PUBLIC_URL: webAddress,
  SECRET: z.string(must('at least 32 random characters')).min(32),
  MEDIA_DIR: z.string(must('the folder for uploaded files')),
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...must('an smtp:// or smtps:// address') }),
  MAIL_FROM: z.string(must("the sender's e-mail address")).includes('@'),
  SMS_GATEWAY: z.string().optional(),
  PAYMENT_GATEWAY: z.string().optional(),
  TRUST_SEAL_URL: webAddress.optional(),
  TRUST_SEAL_IMAGE_URL: webAddress.optional(),
  TRUST_PROXY: z
    .string(must("the proxy's addresses or ranges, separated by commas"))
    .regex(/^[\da-f.:/, ]{3,}$/i)
    .optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], must('debug, info, warn, error or silent'))
    .default('info'),
});

export interface Settings {
  databaseUrl: string;
  databaseConnections: number;
  host: string;
  port: number;
  /** Where phones and browsers reach this server, without a closing slash. */
  publicUrl: string;
  secret: string;
  mediaDir: string;
  smtpUrl: string;
  mailFrom: string;
  smsGatewayFile?: string;
  paymentGatewayFile?: string;
  trustSeal?: { url: string; imageUrl: string };
  /** The addresses of reverse proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  logLevel: z.infer<typeof variables>['LOG_LEVEL'];
}

export type Environment = Record<string, string | undefined>;

/** The process's variables, with those of `.env` in the current folder filling the gaps. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data: env, error } = variables.safeParse(Object.fromEntries(given));
  if (error) {
    throw new SetupError(error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join('\n'));
  }
  const { TRUST_SEAL_URL: url, TRUST_SEAL_IMAGE_URL: imageUrl } = env;
  if (!url !== !imageUrl)
    throw new SetupError('Set both TRUST_SEAL_URL and TRUST_SEAL_IMAGE_URL, or neither.');

  return {
    databaseUrl: env.DATABASE_URL,
    databaseConnections: env.DATABASE_CONNECTIONS,
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL.replace(/\/$/, ''),
    secret: env.SECRET,
    mediaDir: resolve(env.MEDIA_DIR),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    smsGatewayFile: env.SMS_GATEWAY,
    paymentGatewayFile: env.PAYMENT_GATEWAY,
    trustSeal: url && imageUrl ? { url, imageUrl } : undefined,
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
  };
}
