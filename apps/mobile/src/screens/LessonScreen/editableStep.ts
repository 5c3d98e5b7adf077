import type { LessonStep } from '@homeed/shared/records/lesson';

export interface OptionRow {
  option: string;
  partner: string;
  isRight: boolean;
}

/** A step as rows, which keep their content when the activity is changed. */
export interface EditableStep extends Pick<LessonStep, 'text' | 'activityType'> {
  rows: OptionRow[];
}

export const BLANK_ROW: OptionRow = { option: '', partner: '', isRight: false };
export const BLANK_STEP: EditableStep = {
  text: '',
  activityType: 'none',
  rows: [BLANK_ROW, BLANK_ROW],
};

export function toEditable({ text, activityType, options, answer }: LessonStep): EditableStep {
  const rows = (activityType === 'order' && answer.length ? answer : options).map(
    (option, index) => ({
      option,
      partner: activityType === 'match' ? (answer[index] ?? '') : '',
      isRight: activityType === 'choice' && answer.includes(option),
    }),
  );
  return { text, activityType, rows: rows.length ? rows : BLANK_STEP.rows };
}

export function toStep({ text, activityType, rows }: EditableStep): LessonStep {
  const options = activityType === 'none' ? [] : rows.map(({ option }) => option.trim());
  const answers = {
    none: [],
    choice: options.filter((_, index) => rows[index]?.isRight),
    match: rows.map(({ partner }) => partner.trim()),
    order: options,
  };
  return { text: text.trim(), activityType, options, answer: answers[activityType] };
}
