import { setTimeout as delay } from 'node:timers/promises';

/** Polls until `look` gives something truthy. */
export async function waitFor<T>(
  look: () => T | Promise<T>,
  timeoutMs = 60_000,
): Promise<NonNullable<Exclude<T, false>>> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const found = await look();
    if (found) return found as NonNullable<Exclude<T, false>>;
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${look}`);
    await delay(25);
  }
}
