import type { SignedIn } from '@homeed/shared/api/accounts';
import type { Child, Family, User } from '@homeed/shared/records/family';
import type { Moment } from '@homeed/shared/records/moment';
import { newRecord } from '@homeed/shared/sync/merge';
import { v4 as uuid } from 'uuid';
import { openSession, type Session } from '@/session/session';
import { useSessionStore } from '@/session/sessionStore';
import { openConnection, openMediaFiles } from './fakeDevice';

export interface TestFamily {
  family?: Partial<Family>;
  user?: Partial<User>;
  children?: Partial<Child>[];
}

/** What the server answers to a sign-in. */
export function sampleSignIn({ family, user, children = [{}] }: TestFamily = {}): SignedIn {
  const [familyId, userId] = [uuid(), uuid()];
  return {
    token: `token-${userId}`,
    family: {
      id: familyId,
      version: 1,
      name: 'Lovelace',
      nation: 'england',
      ownerUserId: userId,
      createdAt: new Date().toISOString(),
      subscriptionState: 'trial',
      trialEndsAt: new Date(Date.now() + 7 * 86_400_000).toISOString(),
      ...family,
    },
    user: {
      id: userId,
      version: 1,
      familyId,
      role: 'owner',
      displayName: 'Anne',
      email: 'anne@example.com',
      emailConfirmed: true,
      ...user,
    },
    children: children.map((child, index) => ({
      id: uuid(),
      version: 1,
      familyId,
      name: 'Ada Lovelace',
      dateOfBirth: `2019-03-1${index}`,
      readingLevel: 'early',
      avatar: 'fox',
      adaptiveScore: 70,
      hasPin: false,
      ...child,
    })),
  };
}

/** A real session on sql.js. It looks online, but syncs only if asked, and no call is answered. */
export async function createTestSession(options: TestFamily = {}): Promise<Session> {
  const signedIn = sampleSignIn(options);
  const { token, user, family } = signedIn;
  const connection = await openConnection(`record-${user.id}`);
  const session = await openSession({
    credentials: { token, userId: user.id, familyId: family.id },
    serverUrl: 'http://localhost',
    signedIn,
    connection,
    files: openMediaFiles(user.id),
    adapter: () => Promise.reject(new Error('There is no server in this test.')),
  });
  await connection.run("INSERT INTO settings VALUES ('hasSynced', 'true')");
  await session.sync.refreshStatus();
  // Timers that collect unused queries would keep Jest from exiting.
  const { queries, mutations } = session.queryClient.getDefaultOptions();
  session.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  useSessionStore.setState({ status: 'signedIn', session, ended: null });
  return session;
}

/** A written-up moment as the server would send it. Store it with `session.records.accept`. */
export function sampleMoment(session: Session, overrides: Partial<Moment> = {}): Moment {
  const blank = newRecord('moments', uuid(), session, {
    childIds: [session.roster.getState().children[0]?.id],
    kind: 'text',
    capturedAt: new Date().toISOString(),
  }) as Moment;
  return {
    ...blank,
    version: 2,
    text: 'Counted the coins in her piggy bank',
    narrative: 'Ada counted the coins in her piggy bank. This links to money in maths.',
    accountLength: 40,
    narrativeBy: 'ai',
    subjects: [{ subject: 'maths', confidence: 0.95, topic: 'money', why: ['coins'] }],
    subjectsBy: 'ai',
    aiState: 'done',
    ...overrides,
  };
}
