import { describeError } from '../log';
import { aiService } from '../services/ai';
import { queueUnfinishedWriteUps } from '../services/writeUps/queue';
import type { ServerHook } from './hook';

const startWriteUps: ServerHook = (ctx, http) => {
  // Opening the service reads its settings, so a wrong one stops the start.
  const ai = ctx.use(aiService);
  let resuming: Promise<unknown> | undefined;

  http.once('listening', () => {
    ai.warmUp().catch((error: Error) => {
      if (!ai.isClosed()) ctx.log.error('The models could not be loaded', { cause: error.message });
    });
    resuming = queueUnfinishedWriteUps(ctx, { afterRestart: true }).catch((error) =>
      ctx.log.error('Unfinished write-ups could not be queued', describeError(error)),
    );
  });
  return () => resuming;
};

export const hooks: ServerHook[] = [startWriteUps];
