import { specOf, type AnyRecord, type Kind } from '@homeed/shared/sync/kinds';

export const childTag = (childId: string): string => `<${childId}>`;
export const subjectTag = (subject: string): string => `[${subject}]`;

/** Drops the differences that a search should not care about. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

interface Tagged {
  childId?: string;
  childIds?: string[];
  subject?: string;
  subjects?: { subject: string }[];
}

/** The columns that lists sort, filter and search by. */
export function indexOf(
  kind: Kind,
  record: AnyRecord,
): [sortKey: string, tags: string, search: string] {
  const { order, searchIn = [] } = specOf(kind);
  const { childId, childIds = childId ? [childId] : [], subject, subjects = [] } = record as Tagged;
  const subjectNames = subject ? [subject] : subjects.map((tag) => tag.subject);
  const sortKey = String((order && record[order.by]) ?? '');
  return [
    // Upper case leaves an instant as it is, and puts titles in one order.
    sortKey.toUpperCase(),
    [...childIds.map(childTag), ...subjectNames.map(subjectTag)].join(''),
    foldText(searchIn.map((name) => record[name] ?? '').join('\n')),
  ];
}
