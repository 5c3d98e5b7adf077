import { z } from 'zod';

export interface ModelServerSettings {
  /** The base of the OpenAI-compatible API, usually ending in `/v1`. */
  url: string;
  model?: string;
  key?: string;
  timeoutMs: number;
}

export interface AiSettings {
  provider:
    | { name: 'built-in' | 'canned' | 'malformed' }
    | ({ name: 'model-server' } & ModelServerSettings);
  /** The packaged ffmpeg is too old to face strangers' files, so only a try-out may use it. */
  allowPackagedFfmpeg: boolean;
}

const variablesSchema = z.object({
  AI_PROVIDER: z
    .enum(
      ['built-in', 'model-server', 'canned', 'malformed'],
      'AI_PROVIDER must be built-in, model-server, canned or malformed.',
    )
    .default('built-in'),
  AI_SERVER_URL: z
    .url({ protocol: /^https?$/, error: 'AI_SERVER_URL must be an http or https address.' })
    .optional(),
  AI_SERVER_MODEL: z.string().optional(),
  AI_SERVER_KEY: z.string().optional(),
  AI_SERVER_TIMEOUT_SECONDS: z.coerce
    .number('AI_SERVER_TIMEOUT_SECONDS must be a number above 0, up to 300.')
    .positive()
    .max(300)
    .default(50),
});

export function readAiSettings(
  env: Record<string, string | undefined>,
  { tryOut }: { tryOut: boolean },
): AiSettings {
  const parsed = variablesSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (!parsed.success) throw new Error(parsed.error.issues.map(({ message }) => message).join(' '));

  const { AI_PROVIDER: name, AI_SERVER_URL: url, ...variables } = parsed.data;
  if (name !== 'model-server') return { provider: { name }, allowPackagedFfmpeg: tryOut };
  if (!url) throw new Error('AI_PROVIDER=model-server needs AI_SERVER_URL, which has no default.');
  return {
    provider: {
      name,
      url,
      model: variables.AI_SERVER_MODEL,
      key: variables.AI_SERVER_KEY,
      timeoutMs: Math.ceil(variables.AI_SERVER_TIMEOUT_SECONDS * 1000),
    },
    allowPackagedFfmpeg: tryOut,
  };
}
