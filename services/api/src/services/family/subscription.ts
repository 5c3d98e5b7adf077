import type { Family } from '@homeed/shared/records/family';
import type { Context } from '../../context';
import { lapsedSince } from '../lapse';
import { changeRecords } from '../records/changeRecords';

export function setSubscription(
  ctx: Context,
  familyId: string,
  subscriptionState: 'active' | 'lapsed',
): Promise<Family> {
  return changeRecords(ctx, familyId, (records) => {
    const lapsedAt =
      subscriptionState === 'lapsed' ? (lapsedSince(records.family) ?? new Date()) : null;
    return records.update('families', familyId, { subscriptionState, lapsedAt });
  });
}
