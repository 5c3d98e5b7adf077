export const PIN_TRIES = 5;
const LOCK_MS = 5 * 60_000;

/** The same lock-out serves a child's PIN on the server and a parent's on the phone. */
export interface PinLock {
  tries: number;
  lockedUntil: number | null;
}

export const UNLOCKED: PinLock = { tries: 0, lockedUntil: null };

export function secondsLocked({ lockedUntil }: PinLock, now: number): number {
  return Math.max(0, Math.ceil(((lockedUntil ?? 0) - now) / 1000));
}

/** Counted before the PIN is compared, so that tries made at once cannot outrun the lock. A right PIN then clears it. */
export function countTry(lock: PinLock, now: number): PinLock {
  const tries = (lock.lockedUntil === null ? lock.tries : 0) + 1;
  return { tries, lockedUntil: tries >= PIN_TRIES ? now + LOCK_MS : null };
}

export function describeLock(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return `Too many wrong tries. Locked for ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`;
}
