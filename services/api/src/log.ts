import winston from 'winston';
import type { Config } from './config/config';

export type Log = winston.Logger;

/** Log only fixed text, ids, counts and `describeError`: never what a family typed or sent. */
export function createLog(level: Config['logLevel']): Log {
  return winston.createLogger({
    level,
    silent: level === 'silent',
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });
}

export interface ErrorDescription {
  error: string;
  code?: string;
  frames?: string[];
}

/** An error's class, code and stack frames. Its message is left out, as it may quote a family. */
export function describeError(error: unknown): ErrorDescription {
  if (typeof error !== 'object' || error === null) return { error: typeof error };
  const { name, code, message = '', stack = '' } = error as Partial<NodeJS.ErrnoException>;
  const messageAt = stack.indexOf(message);
  // Cut by position, since a message may itself hold lines that look like frames.
  const afterMessage = messageAt < 0 ? '' : stack.slice(messageAt + message.length);
  return {
    error: name ?? 'Error',
    code: /^\w{1,40}$/.test(code ?? '') ? code : undefined,
    frames: afterMessage.match(/(?<=^ {4}at ).+$/gm) ?? [],
  };
}
