import { signOut as signOutEndpoint, type SignedIn } from '@homeed/shared/api/accounts';
import { create } from 'zustand';
import { ApiClient } from '@/api/client';
import { parseServerUrl } from '@/api/serverUrl';
import { DatabaseInUseError } from '@/db/database';
import { openMediaFiles } from '@/device/mediaFiles';
import { watchNetwork } from '@/device/network';
import { deleteSecret, readSecret, writeSecret } from '@/device/secureStorage';
import { canChooseServer, defaultServerUrl } from '@/device/serverAddress';
import { openConnection } from '@/device/sqlite';
import {
  NoLocalRecordError,
  openSession,
  type Credentials,
  type EndReason,
  type Session,
} from './session';

const CREDENTIALS = 'session';
// Kept beside the token, as it decides where the token and password are sent.
const SERVER_URL = 'server-url';
// Outlives a restart, since unsent changes may be waiting for that parent to sign in again.
const EXPIRED_EMAIL = 'expired-email';

export interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn' | 'otherTab' | 'failed';
  session: Session | null;
  serverUrl: string;
  /** Set when the server, not the parent, ended the last session. */
  ended: { reason: EndReason; email: string } | null;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'starting',
  session: null,
  serverUrl: defaultServerUrl(),
  ended: null,
}));
const { getState, setState } = useSessionStore;

let stopWatching: (() => void) | undefined;
let closing: Promise<unknown> = Promise.resolve();

function endSession(erase: boolean, reason?: EndReason): Promise<void> {
  const { session } = getState();
  if (!session) return Promise.resolve();
  stopWatching?.();
  const ended = reason ? { reason, email: session.roster.getState().me.email } : null;
  setState({ status: 'signedOut', session: null, ended });
  // In a wipe the token goes last: if the app dies, its next call is refused and it wipes again.
  // Otherwise it goes at once, so that a restart while the database closes stays signed out.
  const closed = session.close({ erase });
  const forgotten = erase
    ? closed.then(() => deleteSecret(CREDENTIALS))
    : deleteSecret(CREDENTIALS);
  const noted = ended?.reason === 'expired' && writeSecret(EXPIRED_EMAIL, ended.email);
  const done = Promise.all([closed, forgotten, noted]).then(() => undefined);
  closing = done.catch(() => undefined);
  return done;
}

async function open(credentials: Credentials, signedIn?: SignedIn): Promise<void> {
  const { serverUrl } = getState();
  const session: Session = await openSession({
    credentials,
    serverUrl,
    signedIn,
    connection: await openConnection(`record-${credentials.userId}`),
    files: openMediaFiles(credentials.userId),
    onEnd: (reason) => {
      if (getState().session === session) void endSession(reason === 'revoked', reason);
    },
  });
  setState({ status: 'signedIn', session, ended: null });
  stopWatching = watchNetwork(serverUrl, {
    onConnection: (connected) => session.sync.setConnected(connected),
    onForeground: (inFront) => session.sync.setInFront(inFront),
  });
}

/** Resumes the stored session, if there is one. It needs no network. */
export async function startSession(): Promise<void> {
  if (getState().session) return;
  setState({ status: 'starting' });
  try {
    const chosenUrl = canChooseServer ? await readSecret(SERVER_URL) : null;
    if (chosenUrl) setState({ serverUrl: chosenUrl });
    const stored = await readSecret(CREDENTIALS);
    if (stored) return await open(JSON.parse(stored) as Credentials);
    const email = await readSecret(EXPIRED_EMAIL);
    setState({ status: 'signedOut', ...(email && { ended: { reason: 'expired', email } }) });
  } catch (error) {
    if (error instanceof NoLocalRecordError) setState({ status: 'signedOut' });
    else setState({ status: error instanceof DatabaseInUseError ? 'otherTab' : 'failed' });
  }
}

export async function signIn(signedIn: SignedIn): Promise<void> {
  await endSession(false);
  await closing;
  const credentials = {
    token: signedIn.token,
    userId: signedIn.user.id,
    familyId: signedIn.family.id,
  };
  await writeSecret(CREDENTIALS, JSON.stringify(credentials));
  await deleteSecret(EXPIRED_EMAIL);
  try {
    await open(credentials, signedIn);
  } catch (error) {
    setState({ status: error instanceof DatabaseInUseError ? 'otherTab' : 'failed' });
  }
}

/** The phone's copy stays, with any unsent changes, for when this parent next signs in. */
export async function signOut(): Promise<void> {
  const api = getState().session?.api;
  await endSession(false);
  api?.call(signOutEndpoint).catch(() => undefined);
}

/** Signs out and removes this parent's copy of the record from the phone. */
export function wipeSession(): Promise<void> {
  return endSession(true);
}

export async function setServerUrl(typed: string): Promise<void> {
  const serverUrl = parseServerUrl(typed);
  // A token left from the last server must never be shown to the next.
  await endSession(false);
  await deleteSecret(CREDENTIALS);
  await writeSecret(SERVER_URL, serverUrl);
  setState({ serverUrl });
}

/** For the calls made before signing in. */
export function publicApi(): ApiClient {
  return new ApiClient({ baseUrl: getState().serverUrl });
}
