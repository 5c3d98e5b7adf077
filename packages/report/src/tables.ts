import { formatDay } from '@homeed/shared/days';
import type { Book } from '@homeed/shared/records/book';
import { LIST_LESSONS_UP_TO, type ReportBook } from '@homeed/shared/report/evidence';
import { SUBJECT_NAMES, SUBJECTS } from '@homeed/shared/subjects';
import type { ReportInput } from './input';
import { counted, listedUpTo } from './wording';

export interface Table<Cell = string> {
  title: string;
  count: string;
  /** A width of 0 shares what is left; others are in millimetres. */
  columns: { name: string; width: number }[];
  rows: Cell[][];
}

const HOW_READ: Record<NonNullable<Book['howRead']>, string> = {
  alone: 'Read alone',
  together: 'Read together',
  read_aloud: 'Read aloud',
  audiobook: 'Audiobook',
};

function bookCells({ title, isbn, author, howRead }: ReportBook): string[] {
  const name = title || (isbn ? `ISBN ${isbn}` : 'Untitled');
  return [name, author ?? '', howRead ? HOW_READ[howRead] : ''];
}

const BOOK_COLUMNS = [
  { name: 'Title', width: 0 },
  { name: 'Author', width: 44 },
  { name: 'How', width: 29 },
];

function lessonTable({ style, evidence: { lessons } }: ReportInput): Table {
  const heading = { title: 'Lessons completed', count: counted(lessons.length, 'lesson') };
  if (style === 'family' || lessons.length <= LIST_LESSONS_UP_TO) {
    return {
      ...heading,
      columns: [
        { name: 'Lesson', width: 0 },
        { name: 'Subject', width: 46 },
        { name: 'Completed', width: 24 },
      ],
      rows: lessons.map(({ title, subject, day }) => [
        title,
        SUBJECT_NAMES[subject],
        formatDay(day),
      ]),
    };
  }
  return {
    ...heading,
    columns: [
      { name: 'Subject', width: 42 },
      { name: 'Most recent', width: 0 },
      { name: 'Lessons', width: 16 },
    ],
    rows: SUBJECTS.flatMap((subject) => {
      const titles = lessons.filter((lesson) => lesson.subject === subject).map((l) => l.title);
      const recent = listedUpTo([...new Set(titles.reverse())], 50);
      return titles.length > 0 ? [[SUBJECT_NAMES[subject], recent, String(titles.length)]] : [];
    }),
  };
}

function withoutEmptyColumns(table: Table): Table {
  const inUse = (_: unknown, column: number): boolean => table.rows.some((row) => row[column]);
  return {
    ...table,
    columns: table.columns.filter(inUse),
    rows: table.rows.map((row) => row.filter(inUse)),
  };
}

/** The lists that close a report; empty ones are left out. */
export function tablesOf(input: ReportInput): Table[] {
  const { booksFinished, booksBeingRead, activities } = input.evidence;
  const tables: Table[] = [
    {
      title: 'Books finished',
      count: counted(booksFinished.length, 'book'),
      columns: [...BOOK_COLUMNS, { name: 'Finished', width: 24 }],
      rows: booksFinished.map((book) => [...bookCells(book), formatDay(book.finishedOn)]),
    },
    {
      title: 'Books being read',
      count: `on ${formatDay(input.preparedOn)}`,
      columns: BOOK_COLUMNS.map((column) => ({
        ...column,
        // Lines up with the table above, which has a column more.
        width: column.name === 'How' ? column.width + 24 : column.width,
      })),
      rows: booksBeingRead.map(bookCells),
    },
    lessonTable(input),
    {
      title: 'Regular activities',
      count: 'from the family’s calendar',
      columns: [
        { name: 'Activity', width: 0 },
        { name: 'Planned for', width: 96 },
      ],
      rows: activities.map(({ title, pattern }) => [title, pattern]),
    },
  ];
  return tables.filter(({ rows }) => rows.length > 0).map(withoutEmptyColumns);
}
