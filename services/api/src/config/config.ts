import { join, resolve } from 'node:path';
import type { DatabaseLocation } from '@homeed/database/open';
import { z } from 'zod';
import { readSettings, type Environment } from './settings';
import { WEB_BUILD_FOLDER } from './webBuild';

export interface Config {
  port: number;
  host: string;
  /** With no slash at the end. */
  publicUrl: string | null;
  dataDir: string;
  database: DatabaseLocation;
  trialDays: number;
  smtp: { url: string; from: string } | null;
  /** How many reverse proxies stand in front of the server. */
  trustedProxies: number;
  /** On loopback with no public address: only this machine can reach it. */
  tryOut: boolean;
  logLevel: 'silent' | 'error' | 'warn' | 'info' | 'debug';
  webBuildFolder: string;
  /** For the settings that a feature reads itself, with `readSettings`. */
  env: Environment;
}

export function isLoopback(host: string): boolean {
  return /^(localhost|\[?::1\]?|(::ffff:)?127(\.\d{1,3}){3})$/i.test(host);
}

const numberFrom = (min: number, max: number): z.ZodCoercedNumber => {
  const message = `Give a number from ${min} to ${max}.`;
  return z.coerce.number(message).min(min, message).max(max, message);
};

const settingsSchema = z
  .object({
    PORT: numberFrom(0, 65_535).int('Give a whole number.').default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: 'Give an address such as https://record.example.org.' })
      .optional(),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Give an address that starts with postgresql://.')
      .optional(),
    TRIAL_DAYS: numberFrom(0, 36_500).default(7),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'Give an address that starts with smtp:// or smtps://.' })
      .optional(),
    MAIL_FROM: z.string().optional(),
    TRUST_PROXY: numberFrom(0, 10).int('Give the number of proxies.').default(0),
    WEB_DIR: z.string().default(WEB_BUILD_FOLDER),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine(({ HOST, PUBLIC_URL }) => isLoopback(HOST) || PUBLIC_URL, {
    path: ['PUBLIC_URL'],
    error: 'Other machines can reach this HOST, so give the address that they will use.',
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'With SMTP_URL, give the address that mail comes from.',
  });

export function readConfig(env: Environment = process.env): Config {
  const settings = readSettings(settingsSchema, env);
  const dataDir = resolve(settings.DATA_DIR);
  return {
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: settings.PUBLIC_URL?.replace(/\/+$/, '') ?? null,
    dataDir,
    database: settings.DATABASE_URL
      ? { kind: 'postgres', url: settings.DATABASE_URL }
      : { kind: 'folder', folder: join(dataDir, 'database') },
    trialDays: settings.TRIAL_DAYS,
    smtp:
      settings.SMTP_URL && settings.MAIL_FROM
        ? { url: settings.SMTP_URL, from: settings.MAIL_FROM }
        : null,
    trustedProxies: settings.TRUST_PROXY,
    tryOut: isLoopback(settings.HOST) && !settings.PUBLIC_URL,
    logLevel: settings.LOG_LEVEL,
    webBuildFolder: resolve(settings.WEB_DIR),
    env,
  };
}
