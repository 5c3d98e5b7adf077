import type { Endpoint } from '@homeed/shared/api/endpoint';
import express, { type Request, type RequestHandler, type Response } from 'express';
import type { z } from 'zod';
import { Refusal, tooLarge } from '../refusal';

export const MAX_JSON_BYTES = 256_000;
export const MAX_JSON_DEPTH = 16;

/** Parses by schema, or refuses with the first problem and the field that has it. */
export function parseInput<S extends z.ZodType>(
  schema: S,
  value: unknown,
  status: 400 | 422 = 422,
): z.output<S> {
  const result = schema.safeParse(value, {
    // Used only where the schema has no words of its own.
    error: ({ path, input }) => {
      const what = path?.length ? `“${path.join('.').slice(0, 80)}”` : 'What was sent';
      return `${what} is ${input === undefined ? 'missing' : 'not valid'}.`;
    },
  });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal(status, 'invalid', issue?.message ?? 'What was sent is not valid.', {
    field: issue?.path.join('.'),
  });
}

function isDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner));
}

function describeSize(bytes: number): string {
  return bytes < 1e6 ? `${Math.floor(bytes / 1e3)} kB` : `${Math.floor(bytes / 1e6)} MB`;
}

async function read(
  parser: RequestHandler,
  limit: number,
  req: Request,
  res: Response,
): Promise<unknown> {
  const overLimit = (): Refusal =>
    tooLarge(`That is too large to send. The most is ${describeSize(limit)}.`);
  // The parser would first read all that is sent, so both the stated and the real length are watched.
  if (Number(req.get('content-length')) > limit) throw overLimit();
  try {
    await new Promise<void>((resolve, reject) => {
      let received = 0;
      parser(req, res, (error?: unknown) => (error ? reject(error) : resolve()));
      req.on('data', ({ length }: Buffer) => {
        if (received <= limit && (received += length) > limit) reject(overLimit());
      });
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const { type } = error as { type?: string };
    if (type === 'entity.too.large') throw overLimit();
    throw type === 'entity.parse.failed'
      ? new Refusal(400, 'bad_json', 'What was sent is not valid JSON.')
      : new Refusal(400, 'unreadable', 'What was sent could not be read.');
  }
  return req.body;
}

type BodyReader = (req: Request, res: Response) => Promise<unknown>;

export function bodyReaderFor({ body: schema, maxUploadBytes }: Endpoint): BodyReader {
  const anyType = (): boolean => true;
  if (maxUploadBytes) {
    const parser = express.raw({ type: anyType, limit: maxUploadBytes });
    return async (req, res) => (await read(parser, maxUploadBytes, req, res)) ?? Buffer.alloc(0);
  }
  if (!schema) return async () => undefined;

  const parser = express.json({ type: anyType, limit: MAX_JSON_BYTES });
  return async (req, res) => {
    const json = (await read(parser, MAX_JSON_BYTES, req, res)) ?? {};
    if (isDeeperThan(MAX_JSON_DEPTH, json)) {
      throw new Refusal(400, 'too_deep', 'What was sent is nested too deeply.');
    }
    return parseInput(schema, json);
  };
}
