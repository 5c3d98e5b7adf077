import { z } from 'zod';
import { idField } from '../records/fields';
import { defineEndpoint } from './endpoint';

export const MAX_IMPORT_BYTES = 5_000_000;

const rowRemark = z.object({ row: z.number().int(), reason: z.string() });

export const bookEndpoints = {
  lookUp: defineEndpoint({
    method: 'GET',
    path: '/isbn/:text',
    access: 'parent',
    params: z.object({ text: z.string() }),
    response: z.object({
      isbn: z.string(),
      title: z.string().nullable(),
      author: z.string().nullable(),
    }),
  }),
  import: defineEndpoint({
    method: 'POST',
    path: '/books/import',
    access: 'parent',
    query: z.object({ childId: idField }),
    maxUploadBytes: MAX_IMPORT_BYTES,
    response: z.object({
      imported: z.number().int(),
      skipped: z.array(rowRemark),
      /** Rows that came in without something that they held. */
      adjusted: z.array(rowRemark),
    }),
  }),
};
