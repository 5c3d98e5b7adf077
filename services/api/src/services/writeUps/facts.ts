import type { MomentFacts } from '@homeed/ai/privacy/gate';
import type { Correction } from '@homeed/ai/sorting/types';
import type { Db, Family } from '@homeed/database/client';
import { dayOf, instantAt, shiftDay } from '@homeed/shared/days';
import { isForChild, itemUnderWay } from '@homeed/shared/planner/occurrences';
import { MAX_NOTE_CHARACTERS, type Moment, type SubjectTag } from '@homeed/shared/records/moment';
import type { Subject } from '@homeed/shared/subjects';
import { listRecords } from '../records/rows';

const MOST_CORRECTIONS = 200;

export function chosenSubjectsOf({ subjects, subjectsBy }: Moment): Subject[] {
  return subjectsBy === 'parent' ? subjects.map(({ subject }) => subject) : [];
}

/** This family's other notes whose subjects a parent chose, newest first. */
async function correctionsFor(db: Db, familyId: string, momentId: string): Promise<Correction[]> {
  const rows = await db.moment.findMany({
    where: { familyId, subjectsBy: 'parent', id: { not: momentId } },
    select: { text: true, transcript: true, photoText: true, subjects: true },
    orderBy: { version: 'desc' },
    take: MOST_CORRECTIONS,
  });
  return (
    rows
      .map(({ text, transcript, photoText, subjects }) => ({
        text: text || transcript || photoText || '',
        subjects: (subjects as SubjectTag[]).map(({ subject }) => subject),
      }))
      // A long transcript does not show which of its words the parent had in mind.
      .filter(({ text }) => text && text.length <= MAX_NOTE_CHARACTERS)
  );
}

/** The title of what the calendar had these children doing at the time. */
async function activityDuring(db: Db, familyId: string, moment: Moment): Promise<string> {
  const capturedAt = new Date(moment.capturedAt);
  const items = await listRecords(db, familyId, 'calendarItems', {
    startAt: { lte: capturedAt },
    OR: [
      { rrule: { not: null } },
      { startAt: { gte: new Date(instantAt(shiftDay(dayOf(capturedAt), -1))) } },
    ],
  });
  const theirs = items.filter((item) => moment.childIds.every((id) => isForChild(item, id)));
  return itemUnderWay(theirs, capturedAt)?.title ?? '';
}

/** What a write-up is made from, before the privacy gate. It holds no place or coordinates. */
export async function factsOf(
  db: Db,
  family: Family,
  moment: Moment,
): Promise<Omit<MomentFacts, 'photo'>> {
  const parentsWords = moment.narrativeBy === 'parent' ? moment.narrative : null;
  return {
    kind: moment.mediaKey ? moment.kind : 'text',
    childIds: moment.childIds,
    day: dayOf(moment.capturedAt),
    note: moment.text || parentsWords || '',
    transcript: moment.transcript ?? '',
    photoText: moment.photoText ?? '',
    activity: await activityDuring(db, family.id, moment),
    chosenSubjects: chosenSubjectsOf(moment),
    corrections: await correctionsFor(db, family.id, moment.id),
    inEngland: family.nation === 'england',
    seed: Number.parseInt(moment.id.slice(-8), 16),
  };
}
