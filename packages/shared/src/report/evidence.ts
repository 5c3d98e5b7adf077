import type { ReportRequest } from '../api/reports';
import { dayOf, daysBetween, type Day } from '../days';
import type { Book } from '../records/book';
import type { Lesson } from '../records/lesson';
import type { CalendarItem } from '../records/planner';
import { SUBJECT_NAMES, SUBJECTS, type Subject } from '../subjects';
import { regularActivities, type RegularActivity } from './activities';
import { compareText, earliestFirst, toEntry } from './entries';
import type { Entry, Heading, ReportMoment } from './entries';
import { inPeriod, MAX_PERIOD_DAYS, monthsOf } from './period';
import { applySwaps, chooseSamples, excerpt, type EntriesByHeading } from './samples';

export const QUOTE_ALL_UP_TO = 12;
/** With more lessons than this, the report for the council sums them up by subject. */
export const LIST_LESSONS_UP_TO = 14;
/** Lines of text on the five pages after the summary, less what page breaks waste. */
const LINES_AFTER_SUMMARY = 228;

export const HEADING_NAMES: Record<Heading, string> = { ...SUBJECT_NAMES, other: 'Other learning' };

export type ReportBook = Pick<
  Book,
  'id' | 'childId' | 'isbn' | 'title' | 'author' | 'status' | 'finishedOn' | 'howRead'
>;

/** Any part of the family's record; what doesn't belong in the report is left out here. */
export interface ReportRecords {
  moments: ReportMoment[];
  books: ReportBook[];
  lessons: Pick<Lesson, 'id' | 'childId' | 'title' | 'subject' | 'state' | 'completedAt'>[];
  calendarItems: CalendarItem[];
}

export interface SubjectEvidence {
  heading: Heading;
  /** Every moment that counts under it, earliest first. */
  entries: Entry[];
  /** Those quoted under it, as they will be printed. */
  samples: Entry[];
  /** The most frequent first. */
  topics: string[];
}

export interface Evidence {
  /** Each approved moment once, earliest first. */
  entries: Entry[];
  /** False where every moment is quoted. */
  sampled: boolean;
  subjects: SubjectEvidence[];
  months: { month: Day; count: number }[];
  booksFinished: (ReportBook & { finishedOn: Day })[];
  booksBeingRead: ReportBook[];
  lessons: { title: string; subject: Subject; day: Day }[];
  activities: RegularActivity[];
}

function topicsOf(heading: Heading, entries: Entry[]): string[] {
  const counts = new Map<string, number>();
  for (const { moment } of entries) {
    const topic = moment.subjects.find((tag) => tag.subject === heading)?.topic?.trim();
    if (topic && topic.toLowerCase() !== HEADING_NAMES[heading].toLowerCase()) {
      counts.set(topic, (counts.get(topic) ?? 0) + 1);
    }
  }
  return [...counts].sort(([, a], [, b]) => b - a).map(([topic]) => topic);
}

function booksOf(
  books: ReportBook[],
  request: ReportRequest,
  today: Day,
): Pick<Evidence, 'booksFinished' | 'booksBeingRead'> {
  const theirs = books
    .filter((book) => book.childId === request.childId)
    .sort((a, b) => compareText(a.title, b.title) || compareText(a.id, b.id));
  // What is being read is a fact about today, and says nothing of a period long past.
  const isRecent = daysBetween(request.periodEnd, today) <= MAX_PERIOD_DAYS;
  return {
    booksFinished: theirs
      .flatMap(({ finishedOn, ...book }) =>
        book.status === 'finished' && finishedOn && inPeriod(finishedOn, request)
          ? [{ ...book, finishedOn }]
          : [],
      )
      .sort((a, b) => compareText(a.finishedOn, b.finishedOn)),
    booksBeingRead: theirs.filter((book) => isRecent && book.status === 'reading'),
  };
}

function lessonsOf(lessons: ReportRecords['lessons'], request: ReportRequest): Evidence['lessons'] {
  return lessons
    .flatMap(({ childId, state, completedAt, title, subject }) =>
      childId === request.childId && state === 'completed' && completedAt
        ? [{ title, subject, day: dayOf(completedAt) }]
        : [],
    )
    .filter(({ day }) => inPeriod(day, request))
    .sort((a, b) => compareText(a.day, b.day) || compareText(a.title, b.title));
}

function linesForSamples(lessons: Evidence['lessons'], activities: RegularActivity[]): number {
  const tableLines = (rows: number): number => (rows ? 5 + rows * 1.4 : 0);
  const subjects = new Set(lessons.map(({ subject }) => subject));
  const lessonRows = lessons.length > LIST_LESSONS_UP_TO ? subjects.size : lessons.length;
  return LINES_AFTER_SUMMARY - tableLines(lessonRows) - tableLines(activities.length);
}

/** Selects what one report holds. The preview and the PDF are both drawn from this. */
export function gatherEvidence(
  records: ReportRecords,
  request: ReportRequest,
  today: Day,
): Evidence {
  const forFamily = request.style === 'family';
  const quoting = { forFamily, ownNotes: request.ownNotes, photos: request.photos ?? forFamily };
  const entries = records.moments
    .filter((moment) => moment.approved && moment.childIds.includes(request.childId))
    .filter((moment) => inPeriod(dayOf(moment.capturedAt), request))
    .map((moment) => toEntry(moment, quoting))
    .sort(earliestFirst);

  const counted: EntriesByHeading = new Map();
  for (const heading of [...SUBJECTS, 'other'] as const) {
    const under = entries.filter((entry) => entry.headings.includes(heading));
    if (under.length > 0) counted.set(heading, under);
  }

  const lessons = lessonsOf(records.lessons, request);
  const activities = request.activities ? regularActivities(records.calendarItems, request) : [];
  const sampled = !forFamily && entries.length > QUOTE_ALL_UP_TO;
  const selection = sampled ? chooseSamples(counted, linesForSamples(lessons, activities)) : null;
  if (selection) applySwaps(selection.samples, counted, request.swaps);

  return {
    entries,
    sampled,
    subjects: [...counted].map(([heading, under]) => ({
      heading,
      entries: under,
      samples:
        selection?.samples
          .get(heading)
          ?.map((entry) => ({ ...entry, words: excerpt(entry.words, selection.longest) })) ??
        under.filter((entry) => entry.headings[0] === heading),
      topics: topicsOf(heading, under),
    })),
    months: monthsOf(request).map((month) => ({
      month,
      count: entries.filter(({ day }) => day.startsWith(month.slice(0, 7))).length,
    })),
    ...booksOf(records.books, request, today),
    lessons,
    activities,
  };
}

/** The moments that could be quoted under a subject and aren't yet quoted anywhere. */
export function spareEntries({ subjects }: Evidence, heading: Heading): Entry[] {
  const quoted = new Set(subjects.flatMap(({ samples }) => samples.map(({ moment }) => moment.id)));
  const entries = subjects.find((subject) => subject.heading === heading)?.entries ?? [];
  return entries.filter(({ moment }) => !quoted.has(moment.id));
}
