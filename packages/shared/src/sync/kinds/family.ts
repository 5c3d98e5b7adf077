import { z } from 'zod';
import { AVATARS } from '../../avatars';
import {
  childSchema,
  familySchema,
  STARTING_ADAPTIVE_SCORE,
  userSchema,
  type Child,
  type Family,
  type User,
} from '../../records/family';
import { ALL_WRITES, type KindSpec } from '../kindSpec';

export const pinField = z.string('A PIN is 4 digits.').regex(/^\d{4}$/, 'A PIN is 4 digits.');

/** Account records are the server's, apart from the fields named. */
function allBut<R>(schema: z.ZodObject, writable: (keyof R & string)[]): (keyof R & string)[] {
  const names = Object.keys(schema.shape) as (keyof R & string)[];
  return names.filter((name) => !writable.includes(name));
}

export const families: KindSpec<Family> = {
  path: 'families',
  noun: 'family',
  schema: familySchema,
  allows: ['update'],
  readOnly: allBut<Family>(familySchema, ['name', 'nation']),
  restorable: false,
};

export const users: KindSpec<User> = {
  path: 'users',
  noun: 'parent',
  schema: userSchema,
  allows: ['update'],
  readOnly: allBut<User>(userSchema, ['displayName']),
  order: { by: 'role' },
  restorable: false,
};

export const children: KindSpec<Child> = {
  path: 'children',
  noun: 'child',
  schema: childSchema,
  allows: ALL_WRITES,
  readOnly: ['adaptiveScore', 'hasPin'],
  writeOnly: { pin: pinField },
  defaults: () => ({
    avatar: AVATARS[0],
    adaptiveScore: STARTING_ADAPTIVE_SCORE,
    hasPin: false,
  }),
  afterEdit: (before, merged) =>
    merged.readingLevel === before.readingLevel ? {} : { adaptiveScore: STARTING_ADAPTIVE_SCORE },
  order: { by: 'dateOfBirth' },
};
