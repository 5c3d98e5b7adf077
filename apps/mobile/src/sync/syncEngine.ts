import { EPOCH_CHANGED } from '@homeed/shared/api/records';
import { createStore } from 'zustand/vanilla';
import { ApiError, isUnreachable } from '../api/errors';
import { countUnsent } from '../db/outbox';
import { filterSql } from '../db/recordQuery';
import { readSetting } from '../db/settings';
import type { SyncContext } from './context';
import { pullAll } from './pull';
import { pushOutbox, restartOutbox } from './push';

export interface SyncStatus {
  /** The device has a connection, and the server answered last time. */
  online: boolean;
  syncing: boolean;
  /** Records with changes still to go up, and how many of those are in error. */
  unsent: number;
  failed: number;
  /** False until this phone has had the family's whole record once. */
  hasSynced: boolean;
}

export const TIMING = {
  backoffMs: [1000, 3000, 9000],
  quickPollMs: 750,
  /** A write-up that has not come by then is not worth the battery. */
  quickPollForMs: 90_000,
  slowPollMs: 20_000,
};

/** Decides when to send and pull. It does nothing by itself until `setConnected(true)`. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({
    online: true,
    syncing: false,
    unsent: 0,
    failed: 0,
    hasSynced: false,
  }));

  private readonly context: SyncContext;
  private readonly onUnauthorised: () => void;
  private running: Promise<unknown> = Promise.resolve();
  private next: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private connected = false;
  private inFront = true;
  private restartWanted = true;
  private serverWasSilent = false;
  private quickUntil = 0;

  constructor(context: SyncContext, onUnauthorised: () => void) {
    this.context = context;
    this.onUnauthorised = onUnauthorised;
    context.signal.addEventListener('abort', () => clearTimeout(this.timer));
  }

  setConnected(connected: boolean): void {
    const regained = connected && !this.connected;
    this.connected = connected;
    if (regained) void this.retry();
    if (!connected) this.status.setState({ online: false });
  }

  setInFront(inFront: boolean): void {
    const returned = inFront && !this.inFront;
    this.inFront = inFront;
    if (returned && this.connected) void this.retry();
  }

  /** Syncs soon, and polls quickly while a write-up is awaited. */
  nudge(): void {
    this.quickUntil = Date.now() + TIMING.quickPollForMs;
    if (this.connected) this.request().catch(() => undefined);
  }

  /** Tries everything again, failed items too. The outcome shows in `status`. */
  async retry(): Promise<void> {
    await this.flush().catch(() => undefined);
  }

  /** As `retry`, but throws if the server cannot be reached, and says how much is still unsent. */
  async flush(): Promise<{ unsent: number }> {
    this.restartWanted = true;
    this.quickUntil = Date.now() + TIMING.quickPollForMs;
    await this.request();
    return { unsent: this.status.getState().unsent };
  }

  async refreshStatus(): Promise<void> {
    const { db } = this.context;
    const [counts, synced] = await Promise.all([countUnsent(db), readSetting(db, 'hasSynced')]);
    this.status.setState({ ...counts, hasSynced: synced !== undefined });
  }

  /** Rounds never overlap, and all requests made during one share the next. */
  private request(): Promise<void> {
    if (!this.next) {
      this.next = this.running.then(() => {
        this.next = null;
        return this.round();
      });
      this.running = this.next.catch(() => undefined);
    }
    return this.next;
  }

  private async round(): Promise<void> {
    if (this.context.signal.aborted) throw ApiError.unreachable();
    clearTimeout(this.timer);
    const outcome = { delayMs: TIMING.slowPollMs };
    this.status.setState({ syncing: true });
    try {
      await this.exchange(outcome);
      this.status.setState({ online: true });
    } catch (error) {
      this.serverWasSilent = isUnreachable(error);
      this.status.setState({ online: !this.serverWasSilent });
      if (error instanceof ApiError && error.status === 401) this.onUnauthorised();
      throw error;
    } finally {
      if (!this.context.signal.aborted) {
        this.schedule(outcome.delayMs);
        await this.refreshStatus();
      }
      this.status.setState({ syncing: false });
    }
  }

  private async exchange(outcome: { delayMs: number }): Promise<void> {
    const { context } = this;
    const soonerThan = (delayMs = TIMING.slowPollMs): void => {
      outcome.delayMs = Math.min(outcome.delayMs, delayMs);
    };
    const push = async (): Promise<void> => {
      const { sent, retryAfter } = await pushOutbox(context);
      if (sent > 0) this.quickUntil = Date.now() + TIMING.quickPollForMs;
      if (retryAfter !== null) soonerThan(TIMING.backoffMs[retryAfter - 1]);
    };

    if (this.restartWanted) {
      this.restartWanted = false;
      await restartOutbox(context);
    }
    // Nothing is sent part-way through comparing with a restored server.
    if ((await readSetting(context.db, 'restoredAtVersion')) === undefined) {
      await push().catch((error: unknown) => {
        if (!(error instanceof ApiError && error.code === EPOCH_CHANGED)) throw error;
      });
    }
    const gotNews = await pullAll(context);
    const serverIsBack = this.serverWasSilent;
    this.serverWasSilent = false;
    if (serverIsBack) await restartOutbox(context);
    if (serverIsBack || (gotNews && (await this.hasUntriedItems()))) {
      await push();
      await pullAll(context);
    }
    if (Date.now() < this.quickUntil && (await this.awaitsWriteUp()))
      soonerThan(TIMING.quickPollMs);
  }

  /** A pull can queue work of its own: repairs, and repeated deletions. */
  private async hasUntriedItems(): Promise<boolean> {
    const untried = "SELECT 1 FROM outbox WHERE state = 'waiting' AND failures = 0 LIMIT 1";
    return (await this.context.db.run(untried)).length > 0;
  }

  private async awaitsWriteUp(): Promise<boolean> {
    const { text, values } = filterSql('moments', {
      where: { aiState: ['pending', 'processing'] },
    });
    return (await this.context.db.run(`SELECT 1 ${text} LIMIT 1`, values)).length > 0;
  }

  private schedule(delayMs: number): void {
    if (!this.connected || !this.inFront) return;
    this.timer = setTimeout(() => {
      if (this.connected) this.request().catch(() => undefined);
    }, delayMs);
  }
}
