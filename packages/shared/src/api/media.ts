import { z } from 'zod';
import { idField } from '../records/fields';
import { defineEndpoint } from './endpoint';

/** Room for a five-minute voice note at over 400 kbit/s. Photos have a lower limit. */
export const MAX_MEDIA_BYTES = 16_000_000;

const params = z.object({ key: idField });

/** Takes `X-Queued-At`, as a record's PUT does. Sending the same file again changes nothing. */
export const uploadMedia = defineEndpoint({
  method: 'PUT',
  path: '/media/:key',
  access: 'parent',
  params,
  maxUploadBytes: MAX_MEDIA_BYTES,
  status: 204,
});

export const downloadMedia = defineEndpoint({
  method: 'GET',
  path: '/media/:key',
  access: 'parent',
  params,
});
