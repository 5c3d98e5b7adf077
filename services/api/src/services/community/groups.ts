import { isUniqueViolation, type Db, type Prisma } from '@homeed/database/client';
import { blurSpot, type Group, type groupFields } from '@homeed/shared/api/community';
import { instantAt, today } from '@homeed/shared/days';
import { metresBetween, type Spot } from '@homeed/shared/moments/places';
import type { z } from 'zod';
import type { Context } from '../../context';
import { invalid, notFound } from '../../refusal';
import { NAME_ONLY, visibleTo } from './members';

const MOST_LISTED = 100;
const KM_A_DEGREE = 111;
const POSTS = {
  name: 'group',
  tries: 20,
  seconds: 86_400,
  message: 'You can add 20 groups and events a day.',
};

async function findGroups(db: Db, userId: string, where: Prisma.GroupWhereInput): Promise<Group[]> {
  const rows = await db.group.findMany({
    where: { ...where, creator: visibleTo(userId) },
    include: {
      creator: NAME_ONLY,
      thread: { select: { members: { where: { userId } }, _count: { select: { members: true } } } },
    },
  });
  return rows.map(({ creator, thread, startsAt, ...group }) => ({
    ...group,
    startsAt: startsAt?.toISOString() ?? null,
    creatorName: creator.user.displayName,
    memberCount: thread?._count.members ?? 0,
    joined: !!thread?.members.length,
  }));
}

export async function groupFor(db: Db, userId: string, id: string): Promise<Group> {
  const [group] = await findGroups(db, userId, { id });
  if (!group) throw notFound('group');
  return group;
}

/** Nearest first, without events that are over. The index narrows it to a square, and distance to a circle. */
export async function groupsNear(
  db: Db,
  userId: string,
  centre: Spot & { radiusKm: number },
): Promise<(Group & { distanceKm: number })[]> {
  const { lat, lng, radiusKm } = centre;
  const latReach = radiusKm / KM_A_DEGREE;
  const lngReach = latReach / Math.cos((Math.min(89, Math.abs(lat) + latReach) * Math.PI) / 180);
  const inSquare = await findGroups(db, userId, {
    lat: { gte: lat - latReach, lte: lat + latReach },
    lng: { gte: lng - lngReach, lte: lng + lngReach },
    OR: [{ kind: 'group' }, { startsAt: { gte: instantAt(today()) } }],
  });
  return inSquare
    .map((group) => ({ ...group, distanceKm: metresBetween(centre, group) / 1000 }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((one, other) => one.distanceKm - other.distanceKm)
    .slice(0, MOST_LISTED);
}

export async function postGroup(
  { db, limits }: Context,
  userId: string,
  id: string,
  fields: z.output<typeof groupFields>,
): Promise<Group> {
  if (fields.kind === 'event' && (fields.startsAt ?? '') < instantAt(today()))
    throw invalid('An event needs a date that has not passed.');
  if (!(await db.group.count({ where: { id, creatorUserId: userId } }))) {
    await limits.spend(POSTS, userId);
    const thread = { create: { id, members: { create: { userId } } } };
    await db.group
      .create({ data: { ...fields, ...blurSpot(fields), id, creatorUserId: userId, thread } })
      .catch((error: unknown) => {
        throw isUniqueViolation(error) ? notFound('group') : error;
      });
  }
  return groupFor(db, userId, id);
}

export async function removeGroup(db: Db, creatorUserId: string, id: string): Promise<void> {
  const { count } = await db.group.deleteMany({ where: { id, creatorUserId } });
  if (count === 0) throw notFound('group');
}

export async function join(db: Db, userId: string, id: string): Promise<void> {
  const { creatorUserId } = await groupFor(db, userId, id);
  if (await db.block.count({ where: { blockerId: creatorUserId, blockedId: userId } }))
    throw notFound('group');
  await db.threadMember.createMany({ data: { threadId: id, userId }, skipDuplicates: true });
}

export async function leave(db: Db, userId: string, groupId: string): Promise<void> {
  await db.threadMember.deleteMany({ where: { userId, thread: { groupId } } });
}
