import type { Access, Endpoint } from '@homeed/shared/api/endpoint';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../context';
import type { ChildCaller, ParentCaller } from '../services/accounts/sessions';

type Parsed<Schema, Otherwise = undefined> = Schema extends z.ZodType
  ? z.output<Schema>
  : Otherwise;

type CallerFor<A extends Access> = A extends 'public'
  ? null
  : A extends 'child'
    ? ChildCaller
    : ParentCaller;

export interface Call<E extends Endpoint> {
  ctx: Context;
  caller: CallerFor<E['access']>;
  params: Parsed<E['params']>;
  query: Parsed<E['query']>;
  body: E['maxUploadBytes'] extends number ? Buffer : Parsed<E['body']>;
  req: Request;
  /** For sending a file; otherwise return the reply. */
  res: Response;
}

export type Reply<E extends Endpoint> = Parsed<E['response'], void>;

export interface Route {
  endpoint: Endpoint;
  handle(call: Record<keyof Call<Endpoint>, unknown>): unknown;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handler: (call: Call<E>) => Reply<E> | Promise<Reply<E>>,
): Route {
  return { endpoint, handle: (call) => handler(call as Call<E>) };
}
