import { KINDS, mediaKeyOf, specOf, type AnyRecord, type Kind } from '@homeed/shared/sync/kinds';
import { sameValue } from '@homeed/shared/sync/values';
import { LIST, type Sql } from '../db/database';
import { dequeueAllFor, enqueue, itemsFor } from '../db/outbox';
import { idsIn, readHeld, writeConfirmed } from '../db/recordRows';
import { clearSetting, writeSetting } from '../db/settings';
import type { MediaLibrary } from './mediaLibrary';

// After a restore the server lists everything afresh. Each record held here is matched against
// that list, and whatever the server has lost is queued to go up again.

export async function beginRepair(sql: Sql, restoredAtVersion: number): Promise<void> {
  await sql.run('INSERT OR IGNORE INTO unmatched SELECT kind, id FROM records WHERE version > 0');
  await writeSetting(sql, 'restoredAtVersion', String(restoredAtVersion));
}

async function resend(sql: Sql, kind: Kind, record: AnyRecord): Promise<void> {
  // An unfinished repair from an earlier restore holds the better copy.
  const queued = await itemsFor(sql, kind, [record.id]);
  if (queued.some(({ action }) => action === 'restore')) return;
  const target = { kind, recordId: record.id, baseVersion: record.version };
  await enqueue(sql, { ...target, action: 'restore', payload: { record } });
}

async function offerFile(
  sql: Sql,
  media: MediaLibrary,
  kind: Kind,
  record: AnyRecord,
): Promise<void> {
  const key = mediaKeyOf(kind, record);
  if (!key || !specOf(kind).allows.includes('create') || !(await media.has(key))) return;
  const payload = { key, unlessPresent: true };
  await enqueue(sql, { kind, recordId: record.id, baseVersion: 0, action: 'upload', payload });
}

/** Takes the server's copy of each record held from before the restore, whatever its version. */
export async function matchRecords(
  sql: Sql,
  media: MediaLibrary,
  kind: Kind,
  listed: AnyRecord[],
  restoredAtVersion: number,
): Promise<void> {
  const ids = [
    ...(await idsIn(
      sql,
      'unmatched',
      kind,
      listed.map(({ id }) => id),
    )),
  ];
  const held = await readHeld(sql, kind, ids);
  for (const theirs of listed) {
    const ours = held.get(theirs.id)?.confirmed;
    if (!ours) continue;
    const changedSinceBackup = ours.version > Math.min(restoredAtVersion, theirs.version);
    const differs = !sameValue({ ...ours, version: 0 }, { ...theirs, version: 0 });
    if (changedSinceBackup && differs && specOf(kind).restorable !== false) {
      await resend(sql, kind, ours);
    }
    await offerFile(sql, media, kind, ours);
  }
  await writeConfirmed(
    sql,
    kind,
    listed.filter(({ id }) => held.has(id)),
  );
  await sql.run(`DELETE FROM unmatched WHERE kind = ? AND id IN ${LIST}`, [
    kind,
    JSON.stringify(ids),
  ]);
}

/** What is still unmatched at the end of the list is missing from the server. */
export async function finishRepair(sql: Sql, media: MediaLibrary): Promise<void> {
  for (const kind of KINDS) {
    const rows = await sql.run<{ id: string }>('SELECT id FROM unmatched WHERE kind = ?', [kind]);
    const ids = rows.map(({ id }) => id);
    if (specOf(kind).restorable === false) {
      await sql.run(`DELETE FROM records WHERE kind = ? AND id IN ${LIST}`, [
        kind,
        JSON.stringify(ids),
      ]);
      await dequeueAllFor(sql, kind, ids);
      continue;
    }
    const missing = [...(await readHeld(sql, kind, ids)).values()].map((held) => held.confirmed);
    for (const record of missing) {
      await resend(sql, kind, record);
      await offerFile(sql, media, kind, record);
    }
    await writeConfirmed(
      sql,
      kind,
      missing.map((record) => ({ ...record, version: 0 })),
    );
  }
  await sql.run('DELETE FROM unmatched');
  await clearSetting(sql, 'restoredAtVersion');
}
