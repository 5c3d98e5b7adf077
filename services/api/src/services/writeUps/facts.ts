import type { MomentFacts } from '@homeed/ai/privacy/gate';
import type { Correction } from '@homeed/ai/sorting/types';
import type { Db, Family } from '@homeed/database/client';
import { dayOf } from '@homeed/shared/days';
import { MAX_NOTE_CHARACTERS, type Moment, type SubjectTag } from '@homeed/shared/records/moment';
import type { Subject } from '@homeed/shared/subjects';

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
    activity: '',
    chosenSubjects: chosenSubjectsOf(moment),
    corrections: await correctionsFor(db, family.id, moment.id),
    inEngland: family.nation === 'england',
    seed: Number.parseInt(moment.id.slice(-8), 16),
  };
}
