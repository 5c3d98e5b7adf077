import type { Household } from '@homeed/ai/privacy/household';
import type { Db } from '@homeed/database/client';

/** The names and dates that the privacy gate keeps from the AI. */
export async function householdOf(db: Db, familyId: string): Promise<Household> {
  const { name, users, children } = await db.family.findUniqueOrThrow({
    where: { id: familyId },
    select: {
      name: true,
      users: { select: { displayName: true } },
      children: { select: { id: true, name: true, dateOfBirth: true } },
    },
  });
  return { familyName: name, parentNames: users.map((user) => user.displayName), children };
}
