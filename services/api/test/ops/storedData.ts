import { fileURLToPath } from 'node:url';
import type { SignedIn } from '@homeed/shared/api/accounts';

/** An archive for each release, written once by `makeStoredData.ts` and never changed. */
export const STORED_DATA = fileURLToPath(new URL('./stored/', import.meta.url));

/** What `expected.json` holds. */
export interface Expected {
  signedIn: SignedIn;
  rows: Record<string, any[]>;
  /** The SHA-256 of each of the server's files, by key. */
  serverFiles: Record<string, string>;
  phone: Record<string, any>;
  unsent: { momentId: string; mediaKey: string; editedTaskId: string; deletedPlaceId: string };
}
