import { z } from 'zod';
import { dayOf, instantAt, timeOf, today } from '../days';
import { dayField, requiredTextField } from '../records/fields';
import { MAX_NOTE_CHARACTERS, momentSchema, type Moment } from '../records/moment';
import { optionalDayField, timeField } from '../typedDates';

const { shape } = momentSchema;

/** Typed text in which a blank stands for nothing. */
const blankAsNull = (field: z.ZodNullable<z.ZodString>): z.ZodType<string | null, string> =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field);

/** The words of a moment that a parent can edit. */
export const WORDING_FIELDS = {
  note: requiredTextField('The note', MAX_NOTE_CHARACTERS),
  line: blankAsNull(shape.text),
  // An empty transcript means silence, where null would have it transcribed again.
  transcript: z.string().trim().pipe(shape.transcript.unwrap()),
  narrative: z
    .string()
    .trim()
    .min(1, 'The write-up cannot be empty.')
    .pipe(shape.narrative.unwrap()),
} satisfies Record<string, z.ZodType<string | null, string>>;

export const whenSchema = z.object({
  day: dayField.refine((day) => day <= today(), 'A moment cannot be in the future.'),
  time: timeField,
});

/** Leaves the instant alone, seconds and all, unless the day or the time was changed. */
export function capturedAtFrom(
  { day, time }: z.output<typeof whenSchema>,
  { capturedAt }: Pick<Moment, 'capturedAt'>,
): string {
  return day === dayOf(capturedAt) && time === timeOf(capturedAt)
    ? capturedAt
    : instantAt(day, time);
}

export const placeNameSchema = z.object({
  placeName: blankAsNull(shape.placeName),
  remember: z.boolean(),
});

export const dayRangeSchema = z
  .object({ from: optionalDayField, to: optionalDayField })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The end cannot be before the start.',
  });
