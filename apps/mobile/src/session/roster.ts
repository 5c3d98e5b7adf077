import type { Child, Family, User } from '@homeed/shared/records/family';
import type { Kind } from '@homeed/shared/sync/kinds';
import type { RecordStore } from '../db/recordStore';

/** The few records that nearly every screen needs, kept in memory so that none waits for them. */
export interface Roster {
  family: Family;
  me: User;
  parents: User[];
  children: Child[];
}

export const ROSTER_KINDS: readonly Kind[] = ['families', 'users', 'children'];

export async function loadRoster(records: RecordStore, userId: string): Promise<Roster | null> {
  const [[family], parents, children] = await Promise.all([
    records.list('families'),
    records.list('users'),
    records.list('children'),
  ]);
  const me = parents.find(({ id }) => id === userId);
  return family && me ? { family, me, parents, children } : null;
}
