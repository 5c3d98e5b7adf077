import { RETRIES_USED } from '@homeed/shared/api/moments';
import { MAX_AI_RETRIES } from '@homeed/shared/records/moment';
import type { Context } from '../../context';
import { notFound, Refusal } from '../../refusal';
import { requireNotLapsed } from '../lapse';
import { changeRecords } from '../records/changeRecords';
import { queueWriteUp } from './queue';
import { isSettled } from './states';

/** A parent asks for a write-up. Only a retry of one that failed counts towards the limit. */
export function requestWriteUp(ctx: Context, familyId: string, momentId: string): Promise<void> {
  return changeRecords(ctx, familyId, async (records) => {
    const moment = await records.get('moments', momentId);
    if (!moment) throw notFound('moment');
    requireNotLapsed(records.family);

    if (moment.aiState === 'failed') {
      if (moment.aiRetries >= MAX_AI_RETRIES) {
        throw new Refusal(
          409,
          RETRIES_USED,
          `This write-up has been retried ${MAX_AI_RETRIES} times. Write it yourself, or change the note to try again.`,
        );
      }
      const aiRetries = moment.aiRetries + 1;
      await records.update('moments', momentId, { aiState: 'pending', aiRetries });
    } else if (moment.aiState === 'done') {
      if (isSettled(moment)) return;
      await records.update('moments', momentId, { aiState: 'pending' });
    }
    records.afterCommit(() => queueWriteUp(ctx, moment));
  });
}
