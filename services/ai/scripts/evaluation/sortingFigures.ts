import {
  NO_EVIDENCE_CONFIDENCE,
  SURE_CONFIDENCE,
  type SubjectTag,
} from '@homeed/shared/records/moment';
import { SUBJECTS, type Subject } from '@homeed/shared/subjects';

export interface Marked {
  primary: Subject;
  acceptable: Subject[];
  tags: SubjectTag[];
}

export interface Figure {
  line: string;
  passed: boolean;
}

function share(name: string, marks: boolean[], target?: number): Figure {
  const right = marks.filter(Boolean).length;
  const percent = marks.length > 0 ? (100 * right) / marks.length : 0;
  const passed = percent >= (target ?? 0);
  const verdict = target ? `; target ${target}%${passed ? '' : ', MISSED'}` : '';
  return {
    line: `${name}: ${percent.toFixed(1)}% (${right} of ${marks.length}${verdict})`,
    passed,
  };
}

const needsSubject = ({ tags }: Marked): boolean => tags[0]!.confidence <= NO_EVIDENCE_CONFIDENCE;
const isSure = ({ tags }: Marked): boolean => tags[0]!.confidence >= SURE_CONFIDENCE;

/** A parent is shown no subject for a note that needs one, so a lucky guess there is a miss. */
const isRight = (row: Marked): boolean =>
  !needsSubject(row) && row.acceptable.includes(row.tags[0]!.subject);

function bySubject(rows: Marked[], target?: number): Figure[] {
  return SUBJECTS.flatMap((subject) => {
    const own = rows.filter(({ primary }) => primary === subject);
    return own.length > 0 ? [share(`  ${subject}`, own.map(isRight), target)] : [];
  });
}

export function noteFigures(rows: Marked[]): Figure[] {
  const tagMarks = rows.flatMap(({ tags, acceptable }) =>
    tags.map(({ subject }) => acceptable.includes(subject)),
  );
  return [
    share('Top tag acceptable', rows.map(isRight), 90),
    ...bySubject(rows, 80),
    share(`Top tags with confidence of ${SURE_CONFIDENCE} or more`, rows.map(isSure), 50),
    share('  of which right', rows.filter(isSure).map(isRight), 97),
    share('All tags acceptable', tagMarks, 85),
    share('Left as needing a subject', rows.map(needsSubject)),
  ];
}

export const outcomeFigures = (rows: Marked[]): Figure[] => [
  share('Top tag right', rows.map(isRight), 85),
  ...bySubject(rows),
];
