import { z } from 'zod';
import { idField } from '../records/fields';
import { defineEndpoint } from './endpoint';

/** The error code once a failed write-up has been retried as often as it may be. */
export const RETRIES_USED = 'retries_used';

export const momentEndpoints = {
  /** Runs or retries the write-up. The result arrives on the moment. */
  writeUp: defineEndpoint({
    method: 'POST',
    path: '/moments/:id/ai',
    access: 'parent',
    params: z.object({ id: idField }),
    status: 202,
  }),
};
