import type { Book } from '../records/book';

export type BookName = Pick<Book, 'isbn' | 'title' | 'author'>;

/** Drops case, accents, spacing and punctuation. */
export function plainKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u2010-\u2027\s!-/:-@[-`{-~]/g, '');
}

const ANY_AUTHOR = '*';

const titleKey = (title: string): string => plainKey(title) || title;

function keysOf({ isbn, title, author }: BookName): string[] {
  const authors = title ? [plainKey(author ?? ''), ANY_AUTHOR] : [];
  const byTitle = authors.map((name) => `${titleKey(title)}|${name}|${isbn !== null}`);
  return isbn ? [isbn, ...byTitle] : byTitle;
}

function keysMatching({ isbn, title, author }: BookName): string[] {
  const authors = author ? [plainKey(author), ''] : [ANY_AUTHOR];
  const byTitle = (title ? authors : []).flatMap((name) =>
    (isbn ? [false] : [false, true]).map((hasIsbn) => `${titleKey(title)}|${name}|${hasIsbn}`),
  );
  return isbn ? [isbn, ...byTitle] : byTitle;
}

/**
 * Finds a value by its book. Two ISBNs settle whether books are the same; without both, the titles
 * must match, and the authors too where both are known. Entries in different scopes never match.
 */
export class BookIndex<Value> {
  private readonly values = new Map<string, Value>();

  add(book: BookName, value: Value, scope = ''): void {
    for (const key of keysOf(book)) this.values.set(`${scope}|${key}`, value);
  }

  find(book: BookName, scope = ''): Value | undefined {
    return keysMatching(book)
      .map((key) => this.values.get(`${scope}|${key}`))
      .find((value) => value !== undefined);
  }
}

export function readingsOf<Reading extends BookName>(book: BookName, log: Reading[]): Reading[] {
  const wanted = new Set(keysMatching(book));
  return log.filter((reading) => keysOf(reading).some((key) => wanted.has(key)));
}

/** Each book's readings together, in the order in which the books first appear. */
export function groupReadings<Reading extends BookName>(log: Reading[]): [Reading, ...Reading[]][] {
  const index = new BookIndex<Reading[]>();
  const groups: [Reading, ...Reading[]][] = [];
  for (const reading of log) {
    const known = index.find(reading);
    if (known) known.push(reading);
    else {
      const group: [Reading] = [reading];
      groups.push(group);
      index.add(reading, group);
    }
  }
  return groups;
}
