import { z } from 'zod';
import { familySchema, userSchema } from '../records/family';
import { emailField, idField, instantField } from '../records/fields';
import { newPasswordField, signedInSchema } from './accounts';
import { defineEndpoint } from './endpoint';

export const INVITE_DAYS = 7;
export const MAX_CRASH_FRAMES = 50;

export const inviteSchema = z.object({
  id: idField,
  familyId: idField,
  email: emailField,
  code: z.string(),
  expiresAt: instantField,
  state: z.enum(['pending', 'accepted', 'expired']),
});
export type Invite = z.infer<typeof inviteSchema>;

/** Replaces any invite that is still pending. */
export const createInvite = defineEndpoint({
  method: 'POST',
  path: '/invites',
  access: 'owner',
  status: 201,
  body: z.object({ email: emailField }),
  response: inviteSchema,
});

export const getPendingInvite = defineEndpoint({
  method: 'GET',
  path: '/invites/pending',
  access: 'owner',
  response: z.object({ invite: inviteSchema.nullable() }),
});

export const cancelInvite = defineEndpoint({
  method: 'DELETE',
  path: '/invites/pending',
  access: 'owner',
  status: 204,
});

export const acceptInvite = defineEndpoint({
  method: 'POST',
  path: '/invites/accept',
  access: 'public',
  body: z.object({
    code: z
      .string('Enter the invite code.')
      .trim()
      .min(1, 'Enter the invite code.')
      .max(40, 'That is too long for an invite code.'),
    email: emailField,
    password: newPasswordField,
    displayName: userSchema.shape.displayName,
  }),
  response: signedInSchema,
});

export const removePartner = defineEndpoint({
  method: 'DELETE',
  path: '/partner',
  access: 'owner',
  status: 204,
});

export const getBilling = defineEndpoint({
  method: 'GET',
  path: '/billing',
  access: 'owner',
  response: z.object({ family: familySchema, acceptsTestPurchases: z.boolean() }),
});

/** Only a try-out accepts it. */
export const makeTestPurchase = defineEndpoint({
  method: 'POST',
  path: '/billing/test-purchase',
  access: 'owner',
  response: familySchema,
});

export const exportFamily = defineEndpoint({ method: 'GET', path: '/export', access: 'parent' });

export const deleteFamily = defineEndpoint({
  method: 'POST',
  path: '/family/delete',
  access: 'owner',
  status: 202,
  body: z.object({
    familyName: z.string('Type the family name.').max(200, 'That is not the family name.'),
  }),
});

/** Case, spacing and a phone's curly apostrophe make no difference. */
export function isFamilyName(typed: string, name: string): boolean {
  const plain = (text: string): string =>
    text.normalize('NFKC').replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim().toLowerCase();
  return plain(typed) === plain(name);
}

/** Its patterns leave no room for a sentence or an address. */
export const stackFrameSchema = z.object({
  name: z.string().regex(/^[\w$.<>?]{0,100}$/, 'A frame’s name must be a function’s.'),
  file: z.string().regex(/^[\w.-]{1,100}$/, 'A frame’s file must be a bare file name.'),
  line: z.number().int().min(0).max(1e9),
  column: z.number().int().min(0).max(1e9),
});
export type StackFrame = z.infer<typeof stackFrameSchema>;

export const sendCrashReport = defineEndpoint({
  method: 'POST',
  path: '/crash-reports',
  access: 'public',
  status: 202,
  body: z.object({
    appVersion: z.string().regex(/^[\w.+-]{1,30}$/, 'That is not a version.'),
    deviceModel: z.string().regex(/^[\w .,()+/-]{1,60}$/, 'That is not a device model.'),
    frames: z
      .array(stackFrameSchema)
      .max(MAX_CRASH_FRAMES, `Send at most ${MAX_CRASH_FRAMES} frames.`),
  }),
});
