import { z } from 'zod';

/** Values for fields whose rules a JSON schema does not show. The first that a field accepts is used. */
const TEXTS = ['Sample', '1234', '123456', 'a long password', '9782253002697'];
const BY_FORMAT: Record<string, string> = {
  date: '2020-06-01',
  'date-time': '2020-06-01T09:00:00.000Z',
  email: 'sample@example.test',
};

type IdFor = (fieldName: string) => string;

function sample(schema: any, name: string, idFor: IdFor): unknown {
  const branches = schema.anyOf ?? schema.oneOf;
  if (branches) return sample(branches[0], name, idFor);
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  if (isId(schema)) return idFor(name);
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries<any>(schema.properties ?? {})
          .filter(([field, inner]) => schema.required?.includes(field) || holdsIds(inner))
          .map(([field, inner]) => [field, sample(inner, field, idFor)]),
      );
    case 'array':
      return Array.from({ length: schema.minItems || 1 }, () =>
        sample(schema.items ?? {}, name, idFor),
      );
    case 'number':
    case 'integer':
      return Math.min(Math.max(schema.minimum ?? 1, 1), schema.maximum ?? Infinity);
    case 'boolean':
      return true;
    default:
      return (
        BY_FORMAT[schema.format] ??
        TEXTS.find(
          (text) =>
            text.length >= (schema.minLength ?? 0) && RegExp(schema.pattern ?? '').test(text),
        )
      );
  }
}

const isId = ({ format }: any): boolean => format === 'uuid' || format === 'guid';
const holdsIds = (schema: any): boolean =>
  isId(schema) || [schema.items ?? [], schema.anyOf ?? []].flat().some(holdsIds);

/** An input that fits the schema: its required fields, and every field that holds ids. */
export function sampleInput(schema: z.ZodType | undefined, idFor: IdFor): any {
  return (
    schema && sample(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '', idFor)
  );
}
