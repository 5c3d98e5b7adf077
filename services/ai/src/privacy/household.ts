import type { Day } from '@homeed/shared/days';

/** What the gate must know about a family in order to keep it from the AI. */
export interface Household {
  familyName: string;
  parentNames: string[];
  children: { id: string; name: string; dateOfBirth: Day }[];
}
