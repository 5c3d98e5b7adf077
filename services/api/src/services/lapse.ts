import type { Family } from '@homeed/database/client';
import { Refusal } from '../refusal';

export type Standing = Pick<Family, 'subscriptionState' | 'trialEndsAt' | 'lapsedAt'>;

/** When the family became read-only, or null if it is not. */
export function lapsedSince({ subscriptionState, trialEndsAt, lapsedAt }: Standing): Date | null {
  if (subscriptionState === 'lapsed') return lapsedAt ?? trialEndsAt;
  return subscriptionState === 'trial' && trialEndsAt.getTime() <= Date.now() ? trialEndsAt : null;
}

/** The state to show: a trial lapses by the clock, with no write to its row. */
export function subscriptionStateOf(family: Standing): Family['subscriptionState'] {
  return lapsedSince(family) ? 'lapsed' : family.subscriptionState;
}

/** Refuses a lapsed family, unless the phone queued the change before the lapse. */
export function requireNotLapsed(family: Standing, queuedAt?: Date | string | null): void {
  const since = lapsedSince(family);
  if (!since || (queuedAt && new Date(queuedAt) < since)) return;
  throw new Refusal(
    402,
    'lapsed',
    'Subscribe to add to your record. You can still read, export and delete everything in it.',
  );
}
