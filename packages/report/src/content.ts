import { formatDay } from '@homeed/shared/days';
import { accountOf } from '@homeed/shared/records/moment';
import type { Entry } from '@homeed/shared/report/entries';
import { HEADING_NAMES, type SubjectEvidence } from '@homeed/shared/report/evidence';
import { REPORT_TITLES } from '@homeed/shared/report/fileName';
import { periodLabel, periodYears } from '@homeed/shared/report/period';
import { PARENT_SECTIONS } from '@homeed/shared/report/sections';
import type { ReportInput } from './input';
import type { Printable, Printer } from './printable';
import { summarise, type Summary } from './summary';
import { tablesOf, type Table } from './tables';
import { counted, listed, listedUpTo } from './wording';

interface Quote {
  date: string;
  place: Printable | null;
  words: Printable;
  /** The curriculum sentences, which a family record sets more quietly than the account. */
  link: Printable;
  /** Short enough to be kept on one page. */
  whole: boolean;
  photo: { key: string; alt: string; aspect: number } | null;
}

/** Every word of a report. The template only lays it out. */
export interface Content {
  forFamily: boolean;
  documentTitle: string;
  author: string;
  title: string;
  childName: Printable;
  period: string;
  years: string;
  runningTitle: string;
  facts: { label: string; value: Printable }[];
  sections: { title: string; paragraphs: Printable[] }[];
  summary: Summary;
  subjects: { title: string; count: string; notes: Printable[]; quotes: Quote[] }[];
  tables: Table<Printable>[];
}

const WORDLESS = {
  photo: 'A photo was taken, with no note.',
  voice: 'A voice note was recorded, with no write-up.',
  text: 'Recorded with no note.',
};
const KEEP_WHOLE_UP_TO = 1500;
const NAME_IN_FOOTER = 36;

function quote(entry: Entry, input: ReportInput, print: Printer): Quote {
  const date = formatDay(entry.day);
  const photo = entry.photoKey ? input.photos.get(entry.photoKey) : undefined;
  const caption = print.clean((entry.moment.text ?? '').slice(0, 200));
  const account = accountOf(entry.moment);
  const linkStart =
    account && entry.words.startsWith(`${account} `) ? account.length : entry.words.length;
  return {
    date,
    place: entry.place ? print.flow(entry.place) : null,
    words: print.flow(entry.words.slice(0, linkStart)) || WORDLESS[entry.moment.kind],
    link: print.flow(entry.words.slice(linkStart)),
    whole: entry.words.length <= KEEP_WHOLE_UP_TO,
    photo:
      entry.photoKey && photo
        ? {
            key: entry.photoKey,
            alt: `Photo from ${date}${caption && `: ${caption}`}`,
            aspect: photo.width / photo.height,
          }
        : null,
  };
}

/** Where all moments are quoted, says where to find those that count here but print elsewhere. */
function whereElse({ heading, entries, samples }: SubjectEvidence, input: ReportInput): string {
  const { sampled, subjects } = input.evidence;
  if (sampled && samples.length > 0) return '';
  const ids = new Set(entries.map(({ moment }) => moment.id));
  const elsewhere = subjects
    .filter((subject) => subject.heading !== heading)
    .map((subject) => ({
      name: HEADING_NAMES[subject.heading],
      count: subject.samples.filter(({ moment }) => ids.has(moment.id)).length,
    }))
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => `${count} under ${name}`);
  return elsewhere.length > 0 ? `Quoted elsewhere: ${listed(elsewhere)}.` : '';
}

function subjectPart(
  subject: SubjectEvidence,
  input: ReportInput,
  print: Printer,
): Content['subjects'][number] {
  const { heading, entries, samples, topics } = subject;
  const covered = listedUpTo(topics, input.style === 'family' ? 1200 : 185);
  const quoted = input.evidence.sampled && samples.length < entries.length && samples.length > 0;
  return {
    title: HEADING_NAMES[heading],
    count: `${counted(entries.length, 'moment')}${quoted ? `, ${samples.length} quoted` : ''}`,
    notes: [covered && `Topics: ${covered}.`, whereElse(subject, input)]
      .filter(Boolean)
      .map(print.flow),
    quotes: samples.map((entry) => quote(entry, input, print)),
  };
}

function factsOf(input: ReportInput, print: Printer): Content['facts'] {
  const reference = input.style === 'authority' ? input.profile?.councilReference : null;
  return [
    { label: input.age === input.ageToday ? 'Age' : 'Age at the time', value: String(input.age) },
    { label: 'Prepared by', value: print.flow(input.preparedBy) },
    { label: 'Prepared on', value: formatDay(input.preparedOn) },
    { label: 'Council’s reference', value: print.flow(reference ?? '') },
  ].filter(({ value }) => value !== '');
}

function sectionsOf({ style, profile }: ReportInput, print: Printer): Content['sections'] {
  if (style === 'family') return [];
  return PARENT_SECTIONS.map(({ field, title }) => ({
    title,
    paragraphs: (profile?.[field] ?? '')
      .split(/[\r\n]+/)
      .map(print.flow)
      .filter(Boolean),
  })).filter(({ paragraphs }) => paragraphs.length > 0);
}

export function composeContent(input: ReportInput, print: Printer): Content {
  const title = REPORT_TITLES[input.style];
  const name = print.clean(input.childName);
  const [period, years] = [periodLabel(input), periodYears(input)];
  const shortName =
    name.length > NAME_IN_FOOTER ? name.split(' ')[0]?.slice(0, NAME_IN_FOOTER) : name;
  return {
    forFamily: input.style === 'family',
    documentTitle: `${title}: ${name}, ${period} (${years})`,
    author: print.clean(input.preparedBy),
    title,
    childName: print.fit(name),
    period,
    years,
    runningTitle: print.clean(`${title} · ${shortName}`),
    facts: factsOf(input, print),
    sections: sectionsOf(input, print),
    summary: summarise(input.evidence),
    subjects: input.evidence.subjects.map((subject) => subjectPart(subject, input, print)),
    tables: tablesOf(input).map((table) => ({
      ...table,
      rows: table.rows.map((row) => row.map(print.fit)),
    })),
  };
}
