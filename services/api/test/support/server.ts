import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig, type Config } from '../../src/config/config';
import type { Environment } from '../../src/config/settings';
import type { Context } from '../../src/context';
import { startServer } from '../../src/server';
import {
  authenticate,
  startChildSession,
  startParentSession,
  type ParentCaller,
} from '../../src/services/accounts/sessions';
import { createTestFamily, TestClient, type FamilyOverrides, type TestFamily } from './client';
import { createTestDatabase } from './database';
import { Mailbox } from './mailbox';

export const makeTempFolder = (): string => mkdtempSync(join(tmpdir(), 'homeed-test-'));

/** Nothing is taken from the developer's own settings, which may name real data. */
export const TEST_SETTINGS: Environment = {
  PATH: process.env.PATH,
  PORT: '0',
  AI_PROVIDER: 'canned',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
};

export interface TestServer {
  url: string;
  ctx: Context;
  db: Context['db'];
  dataDir: string;
  /** With no token. */
  api: TestClient;
  mail: Mailbox;
  as(token: string): TestClient;
  createFamily(overrides?: FamilyOverrides): Promise<TestFamily>;
  /** A second parent, with the owner's password. */
  addPartner(family: TestFamily): Promise<{ api: TestClient; userId: string; email: string }>;
  signInChild(family: TestFamily, childId?: string): Promise<TestClient>;
  /** Ends the trial at `at`, which is a moment ago unless given. */
  lapse(family: Pick<TestFamily, 'family'>, at?: Date): Promise<void>;
  stop(): Promise<void>;
}

/** The real server in this process, on a database of its own. */
export async function startTestServer(
  env: Environment = {},
  overrides: Partial<Config> = {},
): Promise<TestServer> {
  const scratch = makeTempFolder();
  const config = readConfig({ ...TEST_SETTINGS, DATA_DIR: scratch, ...env });
  const database = env.DATABASE_URL || overrides.database ? null : await createTestDatabase();
  const { url, ctx, stop } = await startServer({
    ...config,
    database: database?.location ?? config.database,
    ...overrides,
  });
  const { db } = ctx;
  const as = (token: string): TestClient => new TestClient(url, token);
  const nextVersion = async (id: string): Promise<number> =>
    (await db.family.update({ where: { id }, data: { syncCounter: { increment: 1 } } }))
      .syncCounter;

  return {
    url,
    ctx,
    db,
    dataDir: ctx.config.dataDir,
    api: new TestClient(url),
    mail: new Mailbox(ctx.config.dataDir),
    as,
    createFamily: (familyOverrides) => createTestFamily(url, familyOverrides),
    async addPartner({ family, user }) {
      const { passwordHash } = await db.user.findUniqueOrThrow({ where: { id: user.id } });
      const id = randomUUID();
      const email = `${id}@example.test`;
      const version = await nextVersion(family.id);
      await db.user.create({
        data: {
          id,
          familyId: family.id,
          version,
          role: 'partner',
          displayName: 'William',
          email,
          passwordHash,
        },
      });
      return { api: as(await startParentSession(db, id)), userId: id, email };
    },
    async signInChild({ token, child }, childId = child.id) {
      const parent = (await authenticate(db, token)) as ParentCaller;
      return as(await startChildSession(db, parent, childId));
    },
    async lapse({ family: { id } }, at = new Date(Date.now() - 1)) {
      const version = await nextVersion(id);
      await db.family.update({
        where: { id },
        data: { subscriptionState: 'trial', trialEndsAt: at, version },
      });
    },
    async stop() {
      await stop();
      await database?.drop();
      await rm(scratch, { recursive: true, force: true });
    },
  };
}
