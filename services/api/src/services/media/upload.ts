import { mkdir, readFile, statfs } from 'node:fs/promises';
import { isUniqueViolation } from '@homeed/database/client';
import { fileTypeFromBuffer } from 'file-type';
import type { Context } from '../../context';
import { conflict, diskFull, invalid, notFound } from '../../refusal';
import type { ParentCaller } from '../accounts/sessions';
import { requireNotLapsed } from '../lapse';
import { UPLOAD_TYPES } from './formats';
import { preparePhoto } from './photo';
import { sha256Of, type MediaContent } from './store';

/** Uploads leave this much free, since on a disk with none the database may fail even to read. */
const RESERVED_BYTES = 64_000_000;

async function requireRoom(folder: string, size: number): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const { bavail, bsize, blocks } = await statfs(folder);
  // Some network file systems report no size at all.
  if (blocks > 0 && bavail * bsize - size < RESERVED_BYTES) throw diskFull();
}

/** Goes by the bytes alone, never by a name or a header. */
async function inspect(bytes: Buffer): Promise<MediaContent> {
  if (bytes.length === 0) throw invalid('That file is empty.', 'bad_media');
  const { ext = '' } = (await fileTypeFromBuffer(bytes).catch(() => undefined)) ?? {};
  if (ext === 'heic') {
    throw invalid('That photo is in HEIC format. Convert it to JPEG and add it again.', 'heic');
  }
  const contentType = UPLOAD_TYPES[ext];
  if (!contentType) {
    throw invalid(
      'That file is not a photo (JPEG, PNG or WebP) or a recording (M4A, WebM, Ogg, WAV or MP3).',
      'bad_media',
    );
  }
  return contentType.startsWith('image/')
    ? preparePhoto(bytes, contentType)
    : { bytes, contentType };
}

/** True if the family has stored this very file. Refuses if the key holds anything else. */
async function isStored(
  ctx: Context,
  familyId: string,
  key: string,
  bytes: Buffer,
): Promise<boolean> {
  const stored = await ctx.media.find(familyId, key);
  if (!stored) return false;
  // A phone may send back the cleaned copy that it downloaded.
  if (stored.sha256 === sha256Of(bytes) || bytes.equals(await readFile(stored.path))) return true;
  throw conflict('A different file has already been stored under that key.');
}

export async function receiveUpload(
  ctx: Context,
  { familyId, family }: ParentCaller,
  { key, bytes, queuedAt }: { key: string; bytes: Buffer; queuedAt?: string },
): Promise<void> {
  if (await isStored(ctx, familyId, key, bytes)) return;
  requireNotLapsed(family, queuedAt);
  const content = await inspect(bytes);
  await requireRoom(ctx.media.folder, content.bytes.length);
  try {
    await ctx.media.save(familyId, key, { ...content, sha256: sha256Of(bytes) });
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    if (!(await isStored(ctx, familyId, key, bytes))) throw notFound('file');
  }
}
