import { z } from 'zod';
import { forEachKind, hasField, specOf, type AnyFields, type AnyRecord, type Kind } from './kinds';
import type { Author, Change } from './kindSpec';
import { pickFields } from './values';

export type AnyChange = Change<AnyRecord>;

const NEVER_WRITABLE = ['id', 'version', 'familyId'];

function optional(fields: [string, z.ZodType][]): z.ZodObject {
  return z.object(Object.fromEntries(fields)).partial();
}

/** What a parent may send for each kind. Any other field is dropped. */
export const writableSchemas = forEachKind((kind) => {
  const { schema, readOnly = [], writeOnly = {} } = specOf(kind);
  const fields = Object.entries<z.ZodType>(schema.shape).filter(
    ([name]) => !NEVER_WRITABLE.includes(name) && !readOnly.includes(name),
  );
  return optional([...fields, ...Object.entries(writeOnly)]);
});

const blanks = forEachKind((kind) =>
  Object.fromEntries(
    Object.entries<z.ZodType>(specOf(kind).schema.shape)
      .filter(([, field]) => field.safeParse(null).success)
      .map(([name]) => [name, null]),
  ),
);

function mergeSet(current: string[], wanted: string[], seen: string[]): string[] {
  const [wantedSet, seenSet] = [new Set(wanted), new Set(seen)];
  const kept = current.filter((member) => wantedSet.has(member) || !seenSet.has(member));
  const merged = [...new Set([...kept, ...wanted.filter((member) => !seenSet.has(member))])];
  // Two parents each taking a different child off a moment must not leave it with none.
  return merged.length > 0 ? merged : [...wantedSet];
}

/** The one field merge: the server applies it for good, and a phone for changes not yet sent. */
export function applyChange(kind: Kind, before: AnyRecord, change: AnyChange): AnyRecord {
  const spec = specOf(kind);
  const merged = { ...before };
  for (const [name, value] of Object.entries(change.fields)) {
    if (value === undefined || !hasField(kind, name)) continue;
    merged[name] = spec.sets?.includes(name)
      ? mergeSet(
          before[name] as string[],
          value as string[],
          (change.seen?.[name] ?? before[name]) as string[],
        )
      : value;
  }
  return { ...merged, ...spec.afterEdit?.(before, merged, change) };
}

/** A record from its first change. Throws a ZodError if a field that it needs is missing. */
export function newRecord(kind: Kind, id: string, author: Author, fields: AnyFields): AnyRecord {
  const spec = specOf(kind);
  const draft = spec.schema.parse(
    {
      ...blanks[kind],
      ...spec.defaults?.(author),
      ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)),
      familyId: author.familyId,
      id,
      version: 0,
    },
    { error: (issue) => `A new ${spec.noun} needs a valid “${issue.path?.join('.')}”.` },
  );
  return applyChange(kind, draft, { fields: pickFields(draft, Object.keys(fields)) });
}

/** Packs `fields` with as much of what the parent saw as the merge will need. */
export function describeChange(kind: Kind, shown: AnyRecord, fields: AnyFields): AnyChange {
  const { sets = [], guards } = specOf(kind);
  const names = [...sets.filter((name) => name in fields), ...(guards?.(fields) ?? [])];
  return names.length > 0 ? { fields, seen: pickFields(shown, names) } : { fields };
}
