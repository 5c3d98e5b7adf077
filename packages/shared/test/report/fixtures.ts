import { randomUUID } from 'node:crypto';
import { reportRequestSchema } from '@homeed/shared/api/reports';
import type { ReportMoment } from '@homeed/shared/report/entries';
import type { ReportBook, ReportRecords } from '@homeed/shared/report/evidence';
import type { Subject } from '@homeed/shared/subjects';

export const CHILD = '11111111-1111-4111-8111-111111111111';
export const SIBLING = '22222222-2222-4222-8222-222222222222';
export const TODAY = '2027-04-02';

export const tags = (...subjects: Subject[]) =>
  subjects.map((subject) => ({ subject, confidence: 0.9 }));

export const moment = (fields: Partial<ReportMoment> = {}): ReportMoment => ({
  id: randomUUID(),
  childIds: [CHILD],
  kind: 'text',
  mediaKey: null,
  text: 'Counted coins',
  transcript: null,
  capturedAt: '2027-02-10T10:00:00.000Z',
  placeName: null,
  narrative: 'Ada counted coins.',
  accountLength: null,
  narrativeBy: 'ai',
  subjects: tags('maths'),
  approved: true,
  starred: false,
  ...fields,
});

export const book = (fields: Partial<ReportBook> = {}): ReportBook => ({
  id: randomUUID(),
  childId: CHILD,
  isbn: null,
  title: 'The Iron Man',
  author: 'Ted Hughes',
  status: 'finished',
  finishedOn: '2027-03-10',
  howRead: 'together',
  ...fields,
});

export const request = (fields: object = {}) =>
  reportRequestSchema.parse({
    childId: CHILD,
    periodStart: '2027-01-01',
    periodEnd: '2027-03-31',
    ...fields,
  });

export const records = (fields: Partial<ReportRecords>): ReportRecords => ({
  moments: [],
  books: [],
  lessons: [],
  calendarItems: [],
  ...fields,
});

/** `count` made-up words that no other seed shares. */
export const distinctWords = (seed: number, count = 12) =>
  Array.from({ length: count }, (_, at) =>
    [...((seed * 997 + at) * 7 + 20_000).toString(26)]
      .map((digit) => String.fromCharCode(97 + parseInt(digit, 26)))
      .join(''),
  ).join(' ');
