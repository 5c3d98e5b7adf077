import { shortMonth } from '@homeed/shared/days';
import { HEADING_NAMES, type Evidence } from '@homeed/shared/report/evidence';
import { counted } from './wording';

interface Bar {
  label: string;
  count: number;
}

export interface Summary {
  figures: { value: string; label: string }[];
  subjects: Bar[];
  months: (Bar & { year: string })[];
  monthsAlt: string;
  note: string;
}

function figure(count: number, one: string, many: string): Summary['figures'] {
  return count ? [{ value: count.toLocaleString('en-GB'), label: count === 1 ? one : many }] : [];
}

function noteOn({ entries, subjects, sampled }: Evidence): string {
  const quoted = subjects.reduce((sum, { samples }) => sum + samples.length, 0);
  const bySubject = subjects.reduce((sum, subject) => sum + subject.entries.length, 0);
  const shared = entries.filter(({ headings }) => headings.length > 1).length;
  return [
    'A moment is one piece of learning that a parent noted down and approved.',
    `This report draws on ${counted(entries.length, 'moment')}${sampled ? `, and quotes ${quoted} as examples` : ''}.`,
    shared > 0 &&
      `The subjects add up to ${bySubject.toLocaleString('en-GB')} because ${counted(shared, 'moment counts', 'moments count')} under more than one.`,
    'The figures show what was recorded, not all that was done.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function summarise(evidence: Evidence): Summary {
  const { entries, subjects, months, booksFinished, lessons } = evidence;
  const named = subjects.filter(({ heading }) => heading !== 'other');
  return {
    figures: [
      ...figure(entries.length, 'moment', 'moments'),
      ...figure(named.length, 'subject', 'subjects'),
      ...figure(booksFinished.length, 'book finished', 'books finished'),
      ...figure(lessons.length, 'lesson completed', 'lessons completed'),
    ],
    subjects: subjects.map((subject) => ({
      label: HEADING_NAMES[subject.heading],
      count: subject.entries.length,
    })),
    months: months.map(({ month, count }, at) => ({
      label: shortMonth(month),
      year: at === 0 || month.endsWith('01-01') ? month.slice(0, 4) : '',
      count,
    })),
    monthsAlt: `Moments by month: ${months
      .map(({ month, count }) => `${shortMonth(month)} ${month.slice(0, 4)}, ${count}`)
      .join('; ')}.`,
    note: noteOn(evidence),
  };
}
