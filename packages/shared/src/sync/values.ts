/** Compares JSON values. Key order is ignored, since PostgreSQL does not keep it. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  const [left, right] = [a as Record<string, unknown>, b as Record<string, unknown>];
  const keys = new Set([...Object.keys(left), ...Object.keys(right)]);
  return [...keys].every((key) => sameValue(left[key], right[key]));
}

export function sameMembers(a: readonly string[], b: readonly string[]): boolean {
  return a.every((member) => b.includes(member)) && b.every((member) => a.includes(member));
}

/** Those of `fields` whose values are not the ones in `record`. */
export function differingFields<R extends object>(record: R, fields: Partial<R>): Partial<R> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => value !== undefined && !sameValue(record[name as keyof R], value),
    ),
  ) as Partial<R>;
}

export function pickFields<R extends object>(record: R, names: readonly string[]): Partial<R> {
  return Object.fromEntries(
    names.filter((name) => name in record).map((name) => [name, record[name as keyof R]]),
  ) as Partial<R>;
}
