import type { Db, Role, Session, Transaction } from '@homeed/database/client';
import { Refusal } from '../../refusal';
import type { Standing } from '../lapse';
import { hashToken, newToken } from './secrets';

interface FamilyCaller {
  sessionId: string;
  familyId: string;
  family: Standing;
}

export interface ParentCaller extends FamilyCaller {
  kind: 'parent';
  userId: string;
  role: Role;
}

export interface ChildCaller extends FamilyCaller {
  kind: 'child';
  childId: string;
}

export type Caller = ParentCaller | ChildCaller;

const DAY_MS = 86_400_000;
/** Counted from a session's last use. */
const LIFETIME_MS = { parent: 90 * DAY_MS, child: 7 * DAY_MS };

const expiryFor = (kind: Caller['kind']): Date => new Date(Date.now() + LIFETIME_MS[kind]);

async function createSession(
  db: Transaction,
  session: Pick<Session, 'kind' | 'userId'> & Partial<Session>,
): Promise<string> {
  const token = newToken();
  await db.session.create({
    data: { ...session, id: hashToken(token), expiresAt: expiryFor(session.kind) },
  });
  return token;
}

export function startParentSession(db: Transaction, userId: string): Promise<string> {
  return createSession(db, { kind: 'parent', userId });
}

/** It ends with the parent's session. The child must be checked to be of the parent's family. */
export function startChildSession(
  db: Transaction,
  { userId, sessionId }: ParentCaller,
  childId: string,
): Promise<string> {
  return createSession(db, { kind: 'child', userId, childId, parentSessionId: sessionId });
}

// Not the present moment, which another process's clock may not have reached.
const ENDED = { expiresAt: new Date(0) };

export async function endSession(db: Transaction, caller: ParentCaller): Promise<void> {
  const { userId, sessionId } = caller;
  await db.session.updateMany({
    where: { userId, OR: [{ id: sessionId }, { parentSessionId: sessionId }] },
    data: ENDED,
  });
}

export async function endSessionsOf(
  db: Transaction,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  await db.session.updateMany({ where: { userId, id: { not: exceptSessionId } }, data: ENDED });
}

interface SessionRow extends Session, Standing {
  role: Role;
  familyId: string | null;
  deletedAt: Date | null;
}

/** Who holds this token, or a 401 that says whether the phone should keep its copy. */
export async function authenticate(db: Db, token: string | undefined): Promise<Caller> {
  // One round trip, since every request makes it.
  const [row] = token
    ? await db.$queryRaw<SessionRow[]>`
        SELECT s.*, u.role, u."familyId",
          f."subscriptionState", f."trialEndsAt", f."lapsedAt", f."deletedAt"
        FROM "Session" s
        LEFT JOIN "User" u ON u.id = s."userId"
        LEFT JOIN "Family" f ON f.id = u."familyId"
        WHERE s.id = ${hashToken(token)}`
    : [];
  if (!row) throw new Refusal(401, 'not_signed_in', 'Sign in to continue.');

  const { id: sessionId, kind, userId, familyId, childId, role, expiresAt } = row;
  if (!userId || !familyId || row.deletedAt) {
    throw new Refusal(401, 'access_revoked', 'You no longer have access to this family’s record.');
  }
  if (expiresAt.getTime() <= Date.now() || (kind === 'child' && !childId)) {
    throw new Refusal(401, 'session_expired', 'You have been signed out. Sign in again.');
  }
  if (expiryFor(kind).getTime() - expiresAt.getTime() > DAY_MS) {
    // Matching the old expiry keeps this from undoing a sign-out made meanwhile.
    await db.session.updateMany({
      where: { id: sessionId, expiresAt },
      data: { expiresAt: expiryFor(kind) },
    });
  }

  const { subscriptionState, trialEndsAt, lapsedAt } = row;
  const common = { sessionId, familyId, family: { subscriptionState, trialEndsAt, lapsedAt } };
  return childId
    ? { ...common, kind: 'child', childId }
    : { ...common, kind: 'parent', userId, role };
}
