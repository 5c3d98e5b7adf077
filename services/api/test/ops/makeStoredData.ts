// Writes this release's stored data: npx tsx services/api/test/ops/makeStoredData.ts
import fs from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { brotliCompressSync, constants } from 'node:zlib';
import { openDatabase } from '@homeed/database/open';
import { create } from 'tar';
import { backUp } from '../../src/services/backups/backUp';
import { sha256Of } from '../../src/services/media/store';
import { seedEveryRecord } from '../support/everyRecord';
import { makeWav } from '../support/mediaFiles';
import { startTestServer } from '../support/server';
import { waitFor } from '../support/waitFor';
import { photo, writeUpsFinished } from '../sync/household';
import { CUT, Phone } from '../sync/phone';
import { STORED_DATA, type Expected } from './storedData';
import { allRows, AWKWARD_TEXT, scratchFolders, seedTheRest } from './support';

const { version } = JSON.parse(
  fs.readFileSync(new URL('../../../../package.json', import.meta.url), 'utf8'),
);
const output = join(STORED_DATA, `${version}.tar.br`);
if (fs.existsSync(output)) throw new Error(`${output} exists. Raise the version first.`);

const { folder, removeFolders } = scratchFolders();
const root = folder();
const database = { kind: 'folder', folder: join(root, 'server', 'database') } as const;
const server = await startTestServer({ DATA_DIR: join(root, 'server') }, { database });

const family = await server.createFamily({ email: 'anne@example.test' });
const { token, user, children, child } = family;
const signedIn = { token, user, family: family.family, children };
const ids = await seedEveryRecord(server, family, AWKWARD_TEXT);
await seedTheRest(server, family);
await server.addPartner(family);
await family.api.request('PUT', `/children/${child.id}`, { pin: '1234' });
// So that the data opens in any year.
await server.db.session.updateMany({ data: { expiresAt: new Date('2999-01-01') } });
await family.api.request('POST', '/billing/test-purchase');

const phone = await Phone.signedInAs(server.url, signedIn);
await phone.sync();
await phone.session.media.uri(ids.media);
const recording = await phone.keep(await makeWav(0.2));
await phone.note('Sang a round', { kind: 'voice', mediaKey: recording, durationSec: 1 });
const spent = await phone.records.create('tasks', { title: 'Deleted' });
const doomed = await phone.records.create('places', { name: 'Old park', lat: 52, lng: -1 });
await phone.sync();
await phone.records.remove('tasks', spent.id);
await writeUpsFinished(server, family);
await phone.sync();

phone.network = CUT;
const mediaKey = await phone.keep(await photo());
const { id: momentId } = await phone.note('Unsent den', { kind: 'photo', mediaKey });
await phone.records.update('tasks', ids.tasks, { done: true });
await phone.records.remove('places', doomed.id);
const contents = await phone.contents();
await phone.session.close();
fs.mkdirSync(join(root, 'phone', 'media'), { recursive: true });
fs.writeFileSync(join(root, 'phone', 'record.sqlite'), phone.disk.export());
for (const [key, bytes] of phone.files) fs.writeFileSync(join(root, 'phone', 'media', key), bytes);

await waitFor(async () => (await server.db.emailToken.count()) === 2);
await backUp(server.ctx, join(root, 'backups'));
const files = await server.ctx.media.list(family.family.id);
await server.stop();

const stopped = await openDatabase(database);
const expected: Expected = {
  signedIn,
  rows: await allRows(stopped.db),
  serverFiles: Object.fromEntries(
    files.map(({ key, path }) => [key, sha256Of(fs.readFileSync(path))]),
  ),
  phone: contents,
  unsent: { momentId, mediaKey, editedTaskId: ids.tasks, deletedPlaceId: doomed.id },
};
await stopped.close();
fs.writeFileSync(join(root, 'expected.json'), JSON.stringify(expected));

// PostgreSQL's own files are most of it, and repeat at a distance that only a wide window sees.
const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 10 };
const archive = await buffer(create({ cwd: root, portable: true }, fs.readdirSync(root)));
fs.writeFileSync(output, brotliCompressSync(archive, { params }));
removeFolders();
console.log(`Wrote ${output}`);
