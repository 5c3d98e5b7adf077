import { readIsbn, type IsbnReading } from './isbn';

/** What the camera reports for one barcode in one frame. */
export interface Frame {
  type?: string;
  data?: string | null;
}

/** Shops' symbologies, then those that libraries print on their stickers. */
export const BARCODE_TYPES = ['ean13', 'upc_a', 'codabar', 'code39', 'code128'] as const;

export const FRAMES_TO_AGREE = 2;
/** A code not seen for this long has left the camera's view. */
export const OUT_OF_VIEW_MS = 2000;

/** Stricter than typing: one ten-digit sticker in eleven would pass for an old ISBN. */
export function readBarcode({ type = '', data }: Frame): IsbnReading | null {
  if (!data?.trim()) return null;
  if (/coda|code/i.test(type)) return { isbn: null, problem: 'sticker' };
  if (!/^\d{12,18}$/.test(data)) return null;
  const reading = readIsbn(data);
  return reading.problem === 'wrongDigit' || reading.problem === 'length' ? null : reading;
}

interface Sighting {
  isBook: boolean;
  frames: number;
  lastSeenMs: number;
  reported: boolean;
}

/** Turns a stream of frames into one report for each barcode that is held up. */
export class FrameAgreement {
  private readonly inView = new Map<string, Sighting>();
  private paused = false;

  /** While the parent deals with a read, no other is reported. */
  pause(): void {
    this.paused = true;
  }

  /** The book just dealt with is probably still in the parent's hand. */
  resume(nowMs: number, lastIsbn: string | null): void {
    this.paused = false;
    if (!lastIsbn) return;
    this.inView.set(lastIsbn, { isBook: true, frames: 0, lastSeenMs: nowMs, reported: true });
  }

  see(frame: Frame, nowMs: number): IsbnReading | null {
    const reading = this.paused ? null : readBarcode(frame);
    if (!reading) return null;
    const code = reading.isbn ?? String(frame.data);
    const isBook = reading.isbn !== null;

    for (const [otherCode, other] of this.inView) {
      if (nowMs - other.lastSeenMs > OUT_OF_VIEW_MS) this.inView.delete(otherCode);
      // Frames that name different books cast doubt on each other.
      else if (isBook && other.isBook && otherCode !== code) other.frames = 0;
    }
    const sighting = this.inView.get(code) ?? { isBook, frames: 0, lastSeenMs: 0, reported: false };
    sighting.frames += 1;
    sighting.lastSeenMs = nowMs;
    this.inView.set(code, sighting);

    if (sighting.reported || sighting.frames < FRAMES_TO_AGREE) return null;
    // A sticker beside an ISBN needs no remark.
    if (!isBook && [...this.inView.values()].some((other) => other.isBook)) return null;
    sighting.reported = true;
    return reading;
  }
}
