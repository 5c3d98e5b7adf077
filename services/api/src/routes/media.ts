import { basename, dirname } from 'node:path';
import { downloadMedia, uploadMedia } from '@homeed/shared/api/media';
import { CHANGE_HEADERS, changeStampSchema } from '@homeed/shared/api/records';
import type { Response } from 'express';
import { parseInput } from '../http/input';
import { route, type Route } from '../http/route';
import { notFound } from '../refusal';
import type { StoredMedia } from '../services/media/store';
import { receiveUpload } from '../services/media/upload';
import { queueWriteUpsWaitingFor } from '../services/writeUps/queue';

function send(res: Response, { path, contentType }: StoredMedia): Promise<void> {
  const options = { root: dirname(path), headers: { 'Content-Type': contentType } };
  return new Promise((resolve, reject) =>
    res.sendFile(basename(path), options, (error?: NodeJS.ErrnoException) => {
      if (!error || res.socket?.destroyed) resolve();
      else reject(error.code === 'ENOENT' ? notFound('file') : error);
    }),
  );
}

export const routes: Route[] = [
  route(uploadMedia, async ({ ctx, caller, params: { key }, body, req }) => {
    const stamp = { queuedAt: req.get(CHANGE_HEADERS.queuedAt) };
    const { queuedAt } = parseInput(changeStampSchema, stamp, 400);
    await receiveUpload(ctx, caller, { key, bytes: body, queuedAt });
    await queueWriteUpsWaitingFor(ctx, caller.familyId, key);
  }),

  route(downloadMedia, async ({ ctx, caller, params, res }) => {
    const file = await ctx.media.find(caller.familyId, params.key);
    if (!file) throw notFound('file');
    await send(res, file);
  }),
];
