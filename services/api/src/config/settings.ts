import type { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Reads environment variables by schema. An empty one counts as unset. */
export function readSettings<S extends z.ZodType>(schema: S, env: Environment): z.output<S> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim())),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`A setting is wrong. ${problems.join(' ')}`);
}
