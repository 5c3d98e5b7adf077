import { MAX_TAGS, needsSubject, type Moment, type SubjectTag } from '../records/moment';
import type { Subject } from '../subjects';

type Tagged = Pick<Moment, 'subjects' | 'subjectsBy'>;

/** The tags that count: a guess made with nothing to go on is not one. */
export function tagsOf(moment: Tagged): SubjectTag[] {
  return needsSubject(moment) ? [] : moment.subjects;
}

export function subjectsOf(moment: Tagged): Subject[] {
  return tagsOf(moment).map(({ subject }) => subject);
}

/** A parent's choice of subjects. One that was already there keeps its topic and reasons. */
export function chooseSubjects(moment: Tagged, subjects: Subject[]): SubjectTag[] {
  return [...new Set(subjects)].slice(0, MAX_TAGS).map((subject) => ({
    ...tagsOf(moment).find((tag) => tag.subject === subject),
    subject,
    confidence: 1,
  }));
}

/** The one-tap fix: `subject` takes the main subject's place, and the lesser ones stay. */
export function replaceMainSubject(moment: Tagged, subject: Subject): SubjectTag[] {
  return chooseSubjects(moment, [subject, ...subjectsOf(moment).slice(1)]);
}
