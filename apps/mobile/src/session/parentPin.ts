import {
  countTry,
  describeLock,
  secondsLocked,
  UNLOCKED,
  type PinLock,
} from '@homeed/shared/lessons/pinLock';
import bcrypt from 'bcryptjs';
import { deleteSecret, readSecret, writeSecret } from '@/device/secureStorage';
import { t } from '@/locales';

// Hermes is slow at bcrypt, and four digits are guarded by the lock-out, not by the cost.
const COST = 6;

const secretName = (userId: string): string => `parent-pin.${userId}`;
const store = (userId: string, hash: string, lock: PinLock): Promise<void> =>
  writeSecret(secretName(userId), JSON.stringify({ hash, lock }));

export async function hasParentPin(userId: string): Promise<boolean> {
  return (await readSecret(secretName(userId))) !== null;
}

export async function setParentPin(userId: string, pin: string): Promise<void> {
  await store(userId, await bcrypt.hash(pin, COST), UNLOCKED);
}

export function clearParentPin(userId: string): Promise<void> {
  return deleteSecret(secretName(userId));
}

/** Throws words fit to show, unless the PIN is right. It needs no network. */
export async function requireParentPin(userId: string, pin: string): Promise<void> {
  const stored = await readSecret(secretName(userId));
  if (!stored) throw new Error(t('lessons.unlock.wrong'));
  const { hash, lock: before } = JSON.parse(stored) as { hash: string; lock: PinLock };
  const isLocked = secondsLocked(before, Date.now()) > 0;
  const lock = isLocked ? before : countTry(before, Date.now());
  await store(userId, hash, lock);
  if (!isLocked && (await bcrypt.compare(pin, hash))) return store(userId, hash, UNLOCKED);
  const seconds = secondsLocked(lock, Date.now());
  throw new Error(seconds > 0 ? describeLock(seconds) : t('lessons.unlock.wrong'));
}
