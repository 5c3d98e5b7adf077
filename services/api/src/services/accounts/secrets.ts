import { createHash, randomBytes } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are long and random, so a quick hash is enough to make a stolen table useless. */
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('hex');
