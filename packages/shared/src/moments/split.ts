import type { Moment } from '../records/moment';

/** A copy of a shared moment for one child. What a parent wrote or chose goes with it; a draft is made afresh. */
export function copyForChild(moment: Moment, childId: string): Partial<Moment> {
  const {
    kind,
    mediaKey,
    durationSec,
    text,
    transcript,
    capturedAt,
    lat,
    lng,
    placeName,
    starred,
  } = moment;
  return {
    childIds: [childId],
    kind,
    mediaKey,
    durationSec,
    text,
    transcript,
    capturedAt,
    lat,
    lng,
    placeName,
    starred,
    ...(moment.narrativeBy === 'parent' && { narrative: moment.narrative }),
    ...(moment.subjectsBy === 'parent' && { subjects: moment.subjects }),
  };
}
