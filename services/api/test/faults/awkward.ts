import fc from 'fast-check';
import { z } from 'zod';

/** FUZZ_SEED and FUZZ_RUNS search further than the fixed run does. */
export const fuzzing = (numRuns: number) => ({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? numRuns),
  endOnFailure: true,
});

// prettier-ignore
const TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', 'a\udc00b', '\r\n', '\ufeff', '\u202e', '😀'.repeat(61), 'e' + '\u0301'.repeat(99),
  'İß', '__proto__', 'constructor', 'toString', "'; --", '%', '\\', '\\u0000', '(', '[', '$&', '../..', '<b>', '=1+1',
  '0', '-1', '1e999', 'NaN', '0x10', '1234', '123456', '99999999999', '9780140449334', 'a long password',
  'FREQ=DAILY', 'FREQ=WEEKLY;BYDAY=MO,MO', 'FREQ=MONTHLY;BYMONTHDAY=31', 'FREQ=constructor', 'e.0', 'e.999999999', 'e.-1',
];
// prettier-ignore
const DAYS = [
  '2020-06-01', '2020-05-01', '2020-02-29', '2020-12-31', '2026-03-29', '2026-10-25', '1900-01-01', '2199-12-31',
  '1916-05-21', '1969-12-31', '2021-02-29', '0000-01-01', '9999-12-31', '+275760-09-13',
];
// prettier-ignore
const TIMES = ['00:00:00Z', '01:30:00.000Z', '23:59:59.999999999Z', '00:00:00+23:59', '23:59:59-23:59', '09:00Z', '23:59:60Z'];
// prettier-ignore
const NUMBERS = [0, 1, -1, 0.5, 5e-324, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e21, 1.7e308];

export const awkwardText = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...TEXTS) },
  fc.string({ unit: 'binary' }),
  fc.string({ minLength: 1 }),
);
const day = fc.oneof(fc.constantFrom(...DAYS.slice(0, 4)), fc.constantFrom(...DAYS));
export const instant = fc.tuple(day, fc.constantFrom(...TIMES)).map((parts) => parts.join('T'));

const junk = fc.oneof(
  awkwardText,
  fc.constantFrom<unknown>(null, true, [], {}, [null], 'x'.repeat(13_000), ...NUMBERS),
  fc.constantFrom(
    JSON.parse('{"__proto__":{"approved":true},"constructor":{"prototype":{"approved":true}}}'),
    JSON.parse('['.repeat(40) + ']'.repeat(40)),
    { toString: 1, length: 1e9 },
    { set: 'x', increment: 1 },
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

export type IdsFor = (fieldName: string) => fc.Arbitrary<string>;

function fitting(schema: any, name: string, idsFor: IdsFor): fc.Arbitrary<unknown> {
  const inner = (part: any, field = name) => fitting(part ?? {}, field, idsFor);
  const branches =
    schema.anyOf ?? schema.oneOf ?? schema.type?.map?.((type) => ({ ...schema, type }));
  if (branches) return fc.oneof(...branches.map((branch) => inner(branch)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.format ?? schema.type) {
    case 'uuid':
    case 'guid':
      return idsFor(name);
    case 'date':
      return day;
    case 'date-time':
      return instant;
    case 'email':
      return fc.emailAddress();
    case 'object': {
      const fields = Object.entries(schema.properties ?? {});
      const shape = Object.fromEntries(fields.map(([field, part]) => [field, inner(part, field)]));
      return fc.record(shape, { requiredKeys: schema.required ?? [] });
    }
    case 'array': {
      const { minItems: minLength = 0, maxItems = 4 } = schema;
      const maxLength = Math.max(minLength, Math.min(maxItems, 4));
      return fc.array(inner(schema.items), { minLength, maxLength });
    }
    case 'number':
    case 'integer': {
      const { minimum = -Infinity, maximum = Infinity } = schema;
      const allowed = (value: number) =>
        Number.isFinite(value) && value >= minimum && value <= maximum;
      return fc.constantFrom(...[minimum, maximum, ...NUMBERS].filter(allowed));
    }
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'string': {
      const longest = schema.maxLength ?? 9000;
      const edges = fc.constantFrom(
        'W'.repeat(longest),
        `a${'😀'.repeat(longest)}`.slice(0, longest),
      );
      const matching = schema.pattern ? [fc.stringMatching(RegExp(schema.pattern))] : [];
      return fc.oneof({ weight: 4, arbitrary: awkwardText }, edges, ...matching);
    }
    default:
      return junk;
  }
}

/** The value with one part of it, at any depth, replaced. */
function spoil(value: unknown, [step, ...steps]: number[], replacement: unknown): unknown {
  if (step === undefined || typeof value !== 'object' || value === null) return replacement;
  const names = Object.keys(value);
  const name = names[step % names.length] ?? '0';
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [name]: spoil(value[name], steps, replacement) });
}

/** Mostly what the schema accepts, at its edges; the rest has one part that is junk. */
export function inputsFor(schema: z.ZodType | undefined, idsFor: IdsFor): fc.Arbitrary<any> {
  if (!schema) return fc.constant(undefined);
  const json = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const candidates = fitting(json, '', idsFor);
  // Rules that a JSON schema does not show would otherwise keep most inputs from the handler.
  let misses = 0;
  const likely = candidates.filter(
    (value) => schema.safeParse(value).success || ++misses % 30 === 0,
  );
  const spoilt = fc
    .tuple(likely, fc.array(fc.nat(), { maxLength: 3 }), junk)
    .map(([value, steps, replacement]) => spoil(value, steps, replacement));
  return fc.oneof({ weight: 5, arbitrary: likely }, spoilt, spoilt, candidates);
}
