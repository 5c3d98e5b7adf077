import { isFamilyName } from '@homeed/shared/api/family';
import type { Context } from '../../context';
import { defineJob } from '../../jobs/job';
import { invalid, notFound } from '../../refusal';
import { shareRemovalsJob } from '../backups/removals';
import { changeRecords } from '../records/changeRecords';
import { forgetMail } from './forgetMail';
import { noteRemoval, removedIds } from './removals';

/** Removes all that is left of deleted families. Every table that holds their rows cascades from Family. */
export async function purgeDeletedFamilies({ db, media, mail, config }: Context): Promise<void> {
  const families = await db.family.findMany({
    where: {
      OR: [
        { deletedAt: { not: null } },
        { id: { in: await removedIds(config.dataDir, 'families') } },
      ],
    },
    include: { users: true, invites: true },
  });
  for (const { id, users, invites } of families) {
    await forgetMail(
      mail,
      [...users, ...invites].map(({ email }) => email),
    );
    // The row goes last, so that a run that is cut short is finished by the next.
    await media.removeFamily(id);
    await db.family.deleteMany({ where: { id } });
    // An upload that was under way may have landed meanwhile.
    await media.removeFamily(id);
  }
}

export const purgeJob = defineJob({
  name: 'purge-families',
  everyMs: 3_600_000,
  run: purgeDeletedFamilies,
});

export async function closeFamily(
  ctx: Context,
  familyId: string,
  typedName: string,
): Promise<void> {
  const { name } = await ctx.db.family.findUniqueOrThrow({ where: { id: familyId } });
  if (!isFamilyName(typedName, name))
    throw invalid(`Type the family name, ${name}, to delete it.`, 'wrong_name');
  await ctx.db.family.update({ where: { id: familyId }, data: { deletedAt: new Date() } });
  await noteRemoval(ctx.config.dataDir, 'families', familyId);
  await ctx.jobs.add(purgeJob, undefined);
  await ctx.jobs.add(shareRemovalsJob, undefined);
}

/** What the partner logged stays in the family's record. */
export async function dismissPartner(ctx: Context, familyId: string): Promise<void> {
  const partner = await ctx.db.user.findFirst({ where: { familyId, role: 'partner' } });
  if (!partner) throw notFound('partner');
  await noteRemoval(ctx.config.dataDir, 'partners', partner.id);
  await changeRecords(ctx, familyId, (records) => records.remove('users', partner.id));
  await ctx.jobs.add(shareRemovalsJob, undefined);
}
