import { z } from 'zod';

export const idField = z.guid('That is not a valid id.').toLowerCase();

const inLivingMemory = (value: string): boolean => value >= '1900' && value < '2200';

export const dayField = z.iso
  .date('Enter a real date.')
  .refine(inLivingMemory, 'Enter a year from 1900 to 2199.');

/** Any ISO 8601 instant, kept in UTC so that instants sort as text. */
export const instantField = z.iso
  .datetime({ offset: true, error: 'Enter a real date and time.', abort: true })
  .refine(inLivingMemory, 'Enter a year from 1900 to 2199.')
  .overwrite((value) => new Date(value).toISOString());

// PostgreSQL cannot store NUL or half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /\u0000|\p{Surrogate}/gu;

/** Something a person typed. `label` names it in errors: "The title". */
export function textField(label: string, maxLength: number): z.ZodString {
  return z
    .string(`${label} must be text.`)
    .overwrite((value) => value.replace(UNSTORABLE, ''))
    .max(maxLength, `${label} can be at most ${maxLength.toLocaleString('en-GB')} characters.`);
}

export function requiredTextField(label: string, maxLength: number): z.ZodString {
  return textField(label, maxLength).trim().min(1, `${label} is needed.`);
}

export const emailField = z
  .string('Enter an e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long.')
  .check(z.email('Enter an e-mail address, like name@example.com.'));

/** On every synced record. `version` is the family's counter at its last change; 0 until sent. */
export const syncedFields = { id: idField, version: z.number().int() };
