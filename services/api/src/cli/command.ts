import type { Command } from 'commander';
import { readConfig } from '../config/config';
import { openContext, type Context } from '../context';

/** Adds one or more commands to `npm run operate`. */
export type OperatorCommand = (program: Command) => void;

/** Opens the server's data for one command. An embedded database must not be in use. */
export async function withContext<T>(work: (ctx: Context) => Promise<T>): Promise<T> {
  const ctx = await openContext(readConfig());
  try {
    return await work(ctx);
  } finally {
    await ctx.close();
  }
}
