import type { Moment } from '../records/moment';
import { pickFields } from '../sync/values';

const COPIED: (keyof Moment)[] = [
  'kind',
  'mediaKey',
  'durationSec',
  'text',
  'transcript',
  'capturedAt',
  'lat',
  'lng',
  'placeName',
  'starred',
];

/** A copy of a shared moment for one child. What a parent wrote or chose goes with it; a draft is made afresh. */
export function copyForChild(moment: Moment, childId: string): Partial<Moment> {
  return {
    childIds: [childId],
    ...pickFields(moment, COPIED),
    ...(moment.narrativeBy === 'parent' && { narrative: moment.narrative }),
    ...(moment.subjectsBy === 'parent' && { subjects: moment.subjects }),
  };
}
