import { Prisma, type Transaction } from '@homeed/database/client';

/** Call after restoring a backup, before serving: phones then compare afresh and send what it lacks. */
export async function startNewEpoch(db: Transaction, familyId?: string): Promise<void> {
  const which = familyId ? Prisma.sql`WHERE id = ${familyId}::uuid` : Prisma.empty;
  await db.$executeRaw`
    UPDATE "Family" SET "syncEpoch" = gen_random_uuid()::text, "restoredAtVersion" = "syncCounter" ${which}`;
}
