// Walks the routes that the server mounts, so a new route falls under these tests by itself.
import type { Endpoint } from '@homeed/shared/api/endpoint';
import { recordEndpoints } from '@homeed/shared/api/records';
import { KINDS } from '@homeed/shared/sync/kinds';
import { allRoutes } from '../src/routes';
import { authenticate } from '../src/services/accounts/sessions';
import type { CallInput, TestClient, TestFamily } from './support/client';
import { seedEveryRecord, type RecordIds } from './support/everyRecord';
import { makeWav } from './support/mediaFiles';
import { sampleInput } from './support/sampleInput';
import { startTestServer, type TestServer } from './support/server';

const PUBLIC = [
  'GET /health',
  'POST /families',
  'POST /auth/login',
  'POST /auth/link',
  'POST /auth/link/redeem',
  'POST /invites/accept',
  'POST /crash-reports',
];
const SECRET = 'Zanzibar';

const routes = allRoutes.map(({ endpoint }) => ({
  name: `${endpoint.method} ${endpoint.path}`,
  endpoint,
}));
const routesFor = (...sorts: Endpoint['access'][]) =>
  routes.filter(({ endpoint }) => sorts.includes(endpoint.access));

let server: TestServer;
let victim: TestFamily;
let ids: RecordIds;
let ownChild: TestClient;
let partner: TestClient;
let stranger: TestFamily;

beforeAll(async () => {
  server = await startTestServer();
  victim = await server.createFamily({
    familyName: SECRET,
    email: `${SECRET}@example.test`,
    child: { name: SECRET },
  });
  ids = await seedEveryRecord(server, victim, SECRET);
  ownChild = await server.signInChild(victim);
  partner = (await server.addPartner(victim)).api;
  stranger = await server.createFamily();
});
afterAll(() => server.stop());

/** Every row of every table that belongs to the victim. */
async function victimsRows() {
  const { pool } = server.ctx.database;
  const { rows: tables } = await pool.query(
    `SELECT table_name AS name FROM information_schema.columns WHERE column_name = 'familyId' ORDER BY 1`,
  );
  const selects = tables.map(({ name }) => `SELECT t::text FROM "${name}" t WHERE "familyId" = $1`);
  const all = [...selects, 'SELECT t::text FROM "Family" t WHERE id = $1'].join(' UNION ALL ');
  return (await pool.query(`${all} ORDER BY 1`, [ids.families])).rows;
}

/** Well-formed input in which every id is `id`, apart from the child's. */
function inputFor(endpoint: Endpoint, id: string, childId = ids.children): CallInput {
  const idFor = (field: string) => (/^childIds?$/.test(field) ? childId : id);
  return {
    params: sampleInput(endpoint.params, idFor),
    query: sampleInput(endpoint.query, idFor),
    body: endpoint.maxUploadBytes ? makeWav(0.1) : sampleInput(endpoint.body, idFor),
  };
}

async function expectRefused(client: TestClient, endpoint: Endpoint, status: number) {
  const reply = await client.try(endpoint, inputFor(endpoint, ids.moments));
  expect([reply.status, Object.keys(reply.body ?? {})]).toEqual([status, ['error']]);
}

it('has a record of every kind to protect, which its own family can read', async () => {
  for (const kind of KINDS)
    await victim.api.call(recordEndpoints[kind].get, { params: { id: ids[kind] } });
  expect((await victim.api.request('GET', `/media/${ids.media}`)).bytes.includes(SECRET)).toBe(
    true,
  );
});

it('opens no route to the public by accident, and mounts none twice', () => {
  expect(routesFor('public').filter(({ name }) => !PUBLIC.includes(name))).toEqual([]);
  expect(new Set(routes.map(({ name }) => name)).size).toBe(routes.length);
});

describe.each(routesFor('parent', 'owner', 'child'))('$name', ({ endpoint }) => {
  it('refuses no token, a made-up one, and one of the wrong sort', async () => {
    await expectRefused(server.api, endpoint, 401);
    await expectRefused(server.as('made-up'), endpoint, 401);
    await expectRefused(endpoint.access === 'child' ? victim.api : ownChild, endpoint, 403);
    if (endpoint.access === 'owner') await expectRefused(partner, endpoint, 403);
  });

  it('shows another family nothing, and lets it change nothing', async () => {
    // Input that was refused as malformed would prove nothing. If this fails, extend sampleInput.
    const sample = inputFor(endpoint, ids.moments);
    for (const part of ['params', 'query', 'body'] as const) endpoint[part]?.parse(sample[part]);

    const before = await victimsRows();
    const inputs = Object.values(ids).flatMap((id) =>
      [ids.children, stranger.child.id].map((childId) => inputFor(endpoint, id, childId)),
    );
    const client = endpoint.access === 'child' ? await server.signInChild(stranger) : stranger.api;
    for (const input of new Map(inputs.map((one) => [JSON.stringify(one), one])).values()) {
      const { status, bytes } = await client.try(endpoint, input);
      expect(status).toBeLessThan(500);
      expect(bytes.toString().toLowerCase()).not.toContain(SECRET.toLowerCase());
    }
    expect(await victimsRows()).toEqual(before);
    expect((await stranger.api.request('GET', '/sync')).bytes.includes(SECRET)).toBe(false);

    // The route may have signed the stranger out.
    await authenticate(server.db, stranger.token).catch(
      async () => (stranger = await server.createFamily()),
    );
  });
});

it.each(KINDS)('answers 404 for another family’s %s', async (kind) => {
  const mounted = Object.values(recordEndpoints[kind]).filter((one) =>
    routes.some(({ endpoint }) => endpoint === one),
  );
  for (const endpoint of mounted) {
    const { status } = await stranger.api.try(
      endpoint,
      inputFor(endpoint, ids[kind], stranger.child.id),
    );
    expect(`${endpoint.method} ${status}`).toBe(`${endpoint.method} 404`);
  }
});
