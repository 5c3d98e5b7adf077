import type { Family } from '@homeed/shared/records/family';

export interface BillingState extends Pick<Family, 'subscriptionState' | 'trialEndsAt'> {
  /** What `purchase` would make here. */
  offer: 'test' | 'none';
}

/** The seam for an app store. The server has the last word on the state. */
export interface Billing {
  getState(): Promise<BillingState>;
  startTrial(): Promise<BillingState>;
  purchase(): Promise<BillingState>;
  restore(): Promise<BillingState>;
}
