import { randomUUID } from 'node:crypto';
import { isUniqueViolation } from '@homeed/database/client';
import type { createFamily, SignedIn } from '@homeed/shared/api/accounts';
import { AVATARS } from '@homeed/shared/avatars';
import { STARTING_ADAPTIVE_SCORE } from '@homeed/shared/records/family';
import type { z } from 'zod';
import type { Context } from '../../context';
import { describeError } from '../../log';
import { conflict, type Refusal } from '../../refusal';
import { confirmationMailJob } from './confirmation';
import { hashPassword } from './passwords';
import { signInAs } from './signedIn';

const DAY_MS = 86_400_000;

export const emailTaken = (): Refusal =>
  conflict('There is already an account with that e-mail address. Sign in instead.', 'email_taken');

export async function startFamily(
  ctx: Context,
  { email, password, displayName, familyName, nation, child }: z.output<typeof createFamily.body>,
): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  const ownerUserId = randomUUID();
  const createdAt = new Date();
  const signedIn = await ctx.db
    .$transaction(async (tx) => {
      await tx.family.create({
        data: {
          id: randomUUID(),
          version: 1,
          syncCounter: 3,
          name: familyName,
          nation,
          ownerUserId,
          createdAt,
          trialEndsAt: new Date(createdAt.getTime() + ctx.config.trialDays * DAY_MS),
          users: {
            create: {
              id: ownerUserId,
              version: 2,
              role: 'owner',
              displayName,
              email,
              passwordHash,
            },
          },
          children: {
            create: {
              ...child,
              id: randomUUID(),
              version: 3,
              avatar: child.avatar ?? AVATARS[0],
              adaptiveScore: STARTING_ADAPTIVE_SCORE,
            },
          },
        },
      });
      return signInAs(tx, ownerUserId);
    })
    .catch((error: unknown) => {
      throw isUniqueViolation(error) ? emailTaken() : error;
    });
  // The family exists now, so its owner must not be told otherwise. They can ask for another code.
  await ctx.jobs
    .add(confirmationMailJob, { userId: ownerUserId })
    .catch((error: unknown) => ctx.log.error('A code was not queued', describeError(error)));
  return signedIn;
}
