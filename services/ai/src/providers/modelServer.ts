import { z } from 'zod';
import { AiFailure } from '../failure';
import type { ModelServerSettings } from '../settings';
import type { AiTask, Prompt } from './types';

const MAX_REPLY_TOKENS = 1500;
const MAX_REPLY_BYTES = 1_000_000;

type ReplyShape = Pick<AiTask<never, unknown>, 'name' | 'replySchema'>;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

function userTurn({ data, photo }: Prompt): string | object[] {
  const text = JSON.stringify(data);
  if (!photo) return text;
  const url = `data:image/jpeg;base64,${Buffer.from(photo).toString('base64')}`;
  return [
    { type: 'text', text },
    { type: 'image_url', image_url: { url } },
  ];
}

function post(
  { url, model, key }: ModelServerSettings,
  { name, replySchema }: ReplyShape,
  prompt: Prompt,
  signal: AbortSignal,
): Promise<Response> {
  return fetch(`${url.replace(/\/+$/, '')}/chat/completions`, {
    method: 'POST',
    // A redirect would send a child's record somewhere that the operator did not name.
    redirect: 'manual',
    signal,
    headers: { 'content-type': 'application/json', ...(key && { authorization: `Bearer ${key}` }) },
    body: JSON.stringify({
      model,
      temperature: 0.3,
      max_tokens: MAX_REPLY_TOKENS,
      messages: [
        { role: 'system', content: prompt.instructions },
        { role: 'user', content: userTurn(prompt) },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name, schema: z.toJSONSchema(replySchema, { io: 'input' }) },
      },
    }),
  });
}

async function readBody(response: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (bytes > MAX_REPLY_BYTES) {
      throw new AiFailure('malformed', "The model server's reply was over 1 MB.");
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

async function exchange(
  settings: ModelServerSettings,
  shape: ReplyShape,
  prompt: Prompt,
): Promise<string> {
  const signal = AbortSignal.timeout(settings.timeoutMs);
  try {
    const response = await post(settings, shape, prompt, signal);
    const body = await readBody(response);
    if (response.ok) return body;
    const hint = prompt.photo ? ' It was sent a photo: check that its model reads images.' : '';
    throw new AiFailure('unavailable', `The model server answered ${response.status}.${hint}`);
  } catch (error) {
    if (error instanceof AiFailure) throw error;
    throw new AiFailure(
      'unavailable',
      signal.aborted
        ? `The model server did not answer within ${settings.timeoutMs / 1000} s.`
        : 'The model server could not be reached at AI_SERVER_URL.',
    );
  }
}

export async function askModelServer(
  settings: ModelServerSettings,
  shape: ReplyShape,
  prompt: Prompt,
): Promise<unknown> {
  const body = await exchange(settings, shape, prompt);
  let cutShort = false;
  try {
    const [choice] = completionSchema.parse(JSON.parse(body)).choices;
    cutShort = choice.finish_reason === 'length';
    return JSON.parse(choice.message.content);
  } catch {
    throw new AiFailure(
      'malformed',
      `The model server's reply was ${cutShort ? 'cut short' : 'not a chat completion holding JSON'}.`,
    );
  }
}
