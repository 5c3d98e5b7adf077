// A backup knows nothing of who has lost their way in since. These run inside the restore's transaction.
import type { Transaction } from '@homeed/database/client';
import type { Context } from '../../context';
import { FamilyRecords } from '../records/changeRecords';

/** Call before the tables are emptied. */
export async function setAccessAside(tx: Transaction): Promise<void> {
  await tx.$executeRaw`CREATE TEMP TABLE sessions_now ON COMMIT DROP AS TABLE "Session"`;
  await tx.$executeRaw`
    CREATE TEMP TABLE passwords_now ON COMMIT DROP AS SELECT id, "passwordHash" FROM "User"`;
}

/** Only what the replaced database still vouches for opens the restored one. */
export async function bringAccessUpToDate(tx: Transaction): Promise<void> {
  await tx.emailToken.deleteMany();
  await tx.invite.updateMany({ where: { state: 'pending' }, data: { state: 'expired' } });
  await tx.$executeRaw`
    UPDATE "User" SET "passwordHash" = latest."passwordHash"
    FROM passwords_now latest WHERE latest.id = "User".id`;

  // Ended, not deleted: a removed parent's phone is told by its session to erase its copy.
  await tx.session.updateMany({ data: { expiresAt: new Date(0) } });
  await tx.$executeRaw`DELETE FROM "Session" WHERE id IN (SELECT id FROM sessions_now)`;
  // A parent who joined after the backup must not be told that, so their session is left out.
  await tx.$executeRaw`
    INSERT INTO "Session" SELECT * FROM sessions_now
    WHERE ("userId" IS NULL OR "userId" IN (SELECT id FROM "User"))
      AND ("childId" IS NULL OR "childId" IN (SELECT id FROM "Child"))`;
}

export async function removeFamilies(tx: Transaction, ids: string[]): Promise<void> {
  await tx.$executeRaw`
    DELETE FROM "Family" WHERE "deletedAt" IS NOT NULL OR id = ANY (${ids}::uuid[])`;
}

/** Call once the new epoch has begun, so that the backup's own counter is what phones compare with. */
export async function removePartners(ctx: Context, tx: Transaction, ids: string[]): Promise<void> {
  const partners = await tx.$queryRaw<{ id: string; familyId: string }[]>`
    SELECT id, "familyId" FROM "User" WHERE role = 'partner' AND id = ANY (${ids}::uuid[])`;
  for (const { id, familyId } of partners) {
    const where = { id: familyId };
    const records = new FamilyRecords(ctx, tx, await tx.family.findUniqueOrThrow({ where }));
    await records.remove('users', id);
    await tx.family.update({ where, data: { syncCounter: records.counter } });
  }
}
