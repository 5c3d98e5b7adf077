import type { Access } from '@homeed/shared/api/endpoint';
import { Router, type Request } from 'express';
import type { Context } from '../context';
import { forbidden } from '../refusal';
import { authenticate, type Caller } from '../services/accounts/sessions';
import { bodyReaderFor, parseInput } from './input';
import type { Route } from './route';

const VERBS = { GET: 'get', POST: 'post', PUT: 'put', DELETE: 'delete' } as const;

async function admit(ctx: Context, access: Access, req: Request): Promise<Caller | null> {
  if (access === 'public') return null;
  const token = /^Bearer +(\S+)$/i.exec(req.get('authorization') ?? '')?.[1];
  const caller = await authenticate(ctx.db, token);
  if (caller.kind === 'child') {
    if (access !== 'child') throw forbidden('Only a parent can do that.');
  } else if (access === 'child') {
    throw forbidden('That is for a signed-in child.');
  } else if (access === 'owner' && caller.role !== 'owner') {
    throw forbidden('Only the parent who created the family can do that.');
  }
  return caller;
}

/** The caller is checked before any of the body is read. */
export function mountRoutes(ctx: Context, routes: Route[]): Router {
  const router = Router();
  for (const { endpoint, handle } of routes) {
    const readBody = bodyReaderFor(endpoint);
    router[VERBS[endpoint.method]](endpoint.path, async (req, res) => {
      res.set('Cache-Control', 'no-store');
      const caller = await admit(ctx, endpoint.access, req);
      const params = endpoint.params && parseInput(endpoint.params, req.params, 400);
      const query = endpoint.query && parseInput(endpoint.query, req.query, 400);
      const body = await readBody(req, res);
      res.status(endpoint.status ?? 200);
      const reply = await handle({ ctx, caller, params, query, body, req, res });
      if (res.headersSent) return;
      if (endpoint.response) res.json(reply);
      else res.end();
    });
  }
  return router;
}
