export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? one : many}`;
}

/** "a, b and c", or with semicolons where the items have commas or "and"s of their own. */
export function listed(items: string[]): string {
  if (items.length < 2) return items.join('');
  if (items.some((item) => /,| and /.test(item))) return items.join('; ');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** The first few, saying how many are left out. */
export function listedUpTo(items: string[], characters: number): string {
  let length = 0;
  const shown = items.filter((item, at) => (length += item.length + 2) <= characters || at === 0);
  const more = items.length - shown.length;
  return listed(more > 0 ? [...shown, `${more} more`] : shown).replace(/; (\d+ more)$/, '; and $1');
}
