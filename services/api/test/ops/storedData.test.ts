import fs from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { openDatabase } from '@homeed/database/open';
import { KINDS } from '@homeed/shared/sync/kinds';
import axios from 'axios';
import initSqlJs from 'sql.js';
import { extract } from 'tar';
import { openSession } from '../../../../apps/mobile/src/session/session';
import { connectTo, memoryFiles } from '../../../../apps/mobile/test/support/memoryStorage';
import { restoreBackup } from '../../src/services/backups/restore';
import { newestBackup } from '../../src/services/backups/shelf';
import { sha256Of } from '../../src/services/media/store';
import { TEST_PASSWORD } from '../support/client';
import { startTestServer, type TestServer } from '../support/server';
import { serverContents } from '../sync/phone';
import { STORED_DATA, type Expected } from './storedData';
import { allRows, emptyMachine, scratchFolders } from './support';

const { folder, removeFolders } = scratchFolders();
afterAll(removeFolders);

describe.each(fs.readdirSync(STORED_DATA))('the data in %s', (archive) => {
  const root = folder();
  const database = { kind: 'folder', folder: join(root, 'server', 'database') } as const;
  let expected: Expected;
  let rows: Expected['rows'];
  let server: TestServer;

  beforeAll(async () => {
    fs.mkdirSync(root);
    const file = `${root}.tar`;
    fs.writeFileSync(file, brotliDecompressSync(fs.readFileSync(join(STORED_DATA, archive))));
    extract({ file, cwd: root, sync: true });
    expected = JSON.parse(fs.readFileSync(join(root, 'expected.json'), 'utf8'));
    // Read before the server starts, since its jobs clear away what has expired.
    const opened = await openDatabase(database);
    rows = await allRows(opened.db).finally(opened.close);
    server = await startTestServer({ DATA_DIR: join(root, 'server') }, { database });
  });
  afterAll(() => server?.stop());

  it('opens on the server with every row, file, password and PIN', async () => {
    expect(rows).toMatchObject(expected.rows);
    const empty = Object.keys(expected.rows).filter((table) => rows[table]!.length === 0);
    expect(empty).toEqual(['SocketAttachment']);

    const { token, user, children } = expected.signedIn;
    const api = server.as(token);
    for (const [key, sha256] of Object.entries(expected.serverFiles))
      expect(sha256Of((await api.request('GET', `/media/${key}`)).bytes)).toBe(sha256);
    const parent = { email: user.email, password: TEST_PASSWORD };
    expect((await server.api.request('POST', '/auth/login', parent)).status).toBe(200);
    const child = { childId: children[0]!.id, pin: '1234' };
    expect((await api.request('POST', '/child/login', child)).status).toBe(200);
  });

  it('opens on the phone with every record, and sends what was unsent', async () => {
    const { token, user, family } = expected.signedIn;
    const media = join(root, 'phone', 'media');
    const files = new Map(
      fs.readdirSync(media).map((key) => [key, fs.readFileSync(join(media, key))]),
    );
    const disk = new (await initSqlJs()).Database(
      fs.readFileSync(join(root, 'phone/record.sqlite')),
    );
    const session = await openSession({
      credentials: { token, userId: user.id, familyId: family.id },
      serverUrl: server.url,
      connection: connectTo(disk),
      files: memoryFiles(files),
      onEnd: () => {},
      adapter: (request) => axios.getAdapter('http')({ ...request, proxy: false }),
    });
    const shown: Record<string, object> = {};
    for (const kind of KINDS)
      for (const record of await session.records.list(kind)) shown[`${kind}/${record.id}`] = record;
    expect(shown).toMatchObject(expected.phone);
    expect(Object.keys(shown)).toHaveLength(Object.keys(expected.phone).length);

    const { momentId, mediaKey, editedTaskId, deletedPlaceId } = expected.unsent;
    const api = server.as(token);
    expect(await serverContents(api)).not.toHaveProperty([`moments/${momentId}`]);
    expect(await session.sync.flush()).toEqual({ unsent: 0 });
    await session.close();
    const held = await serverContents(api);
    expect(held[`moments/${momentId}`]).toMatchObject({ text: 'Unsent den', mediaKey });
    expect(held[`tasks/${editedTaskId}`]).toMatchObject({ done: true });
    expect(held).not.toHaveProperty([`places/${deletedPlaceId}`]);
    expect((await api.request('GET', `/media/${mediaKey}`)).bytes).toEqual(files.get(mediaKey));
  });

  it('has a backup that restores', async () => {
    const { ctx, close } = await emptyMachine(folder());
    try {
      const { path } = (await newestBackup(join(root, 'backups')))!;
      const { files } = await restoreBackup(ctx, path);
      expect(files).toBe(Object.keys(expected.serverFiles).length);
      expect((await allRows(ctx.db)).Moment).toMatchObject(expected.rows.Moment!);
    } finally {
      await close();
    }
  });
});
