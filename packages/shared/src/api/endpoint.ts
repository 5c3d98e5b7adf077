import type { z } from 'zod';

/**
 * Who may call: anyone; either parent; the owner alone; or a signed-in child.
 * A token of the wrong sort gets 403.
 */
export type Access = 'public' | 'parent' | 'owner' | 'child';

/** One route, declared once for the server, the app and the tests that walk every route. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  /** A JSON body. */
  body?: z.ZodType;
  /** Set where the body is raw bytes. */
  maxUploadBytes?: number;
  /** Left out where the reply is empty or a file. */
  response?: z.ZodType;
  /** 200 unless stated. */
  status?: number;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}
