import { dayOf, type Day } from '../days';
import { accountOf, type Moment } from '../records/moment';
import type { Subject } from '../subjects';

/** `other` holds approved moments that have no subject, so that the figures still add up. */
export type Heading = Subject | 'other';

/** What a report reads of a moment. Coordinates are not among it. */
export type ReportMoment = Pick<
  Moment,
  | 'id'
  | 'childIds'
  | 'kind'
  | 'mediaKey'
  | 'text'
  | 'transcript'
  | 'capturedAt'
  | 'placeName'
  | 'narrative'
  | 'accountLength'
  | 'narrativeBy'
  | 'subjects'
  | 'approved'
  | 'starred'
>;

/** A moment as a report would quote it. */
export interface Entry {
  moment: ReportMoment;
  day: Day;
  /** The main one first. */
  headings: [Heading, ...Heading[]];
  /** Empty where the moment has no words at all. */
  words: string;
  photoKey: string | null;
  place: string | null;
}

export interface Quoting {
  forFamily: boolean;
  ownNotes: boolean;
  photos: boolean;
}

function wordsOf(moment: ReportMoment, { forFamily, ownNotes }: Quoting): string {
  const note = [moment.text, moment.transcript]
    .map((part) => part?.trim())
    .filter(Boolean)
    .join(' ');
  const writeUp = forFamily ? (moment.narrative ?? '').trim() : accountOf(moment);
  return ownNotes ? note || writeUp : writeUp || note;
}

export function toEntry(moment: ReportMoment, quoting: Quoting): Entry {
  const [main = 'other', ...others] = new Set<Heading>(moment.subjects.map((tag) => tag.subject));
  return {
    moment,
    day: dayOf(moment.capturedAt),
    headings: [main, ...others],
    words: wordsOf(moment, quoting),
    photoKey: quoting.photos && moment.kind === 'photo' ? moment.mediaKey : null,
    place: (quoting.forFamily && moment.placeName?.trim()) || null,
  };
}

/** By code unit, so that a phone and a server in any locale agree. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

export function earliestFirst({ moment: a }: Entry, { moment: b }: Entry): number {
  return compareText(a.capturedAt, b.capturedAt) || compareText(a.id, b.id);
}
