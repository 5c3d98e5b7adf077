import { sendCrashReport } from '@homeed/shared/api/family';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { describeDevice, onUncaughtError } from '@/device/diagnostics';
import { publicApi, useSessionStore } from '@/session/sessionStore';
import { stackFrames } from './stackFrames';

const UNSENT_KEY = 'unsent-crash';
const MOST_IN_ONE_RUN = 5;
let reported = 0;

async function sendUnsent(): Promise<void> {
  const unsent = await AsyncStorage.getItem(UNSENT_KEY);
  if (!unsent) return;
  // With no token, so that the report is tied to no account.
  await publicApi().call(sendCrashReport, { body: JSON.parse(unsent) });
  await AsyncStorage.removeItem(UNSENT_KEY);
}

/** Kept first, since the app may die or be offline before it is sent. */
export function reportCrash(error: unknown): void {
  reported += 1;
  if (reported > MOST_IN_ONE_RUN) return;
  const report = { ...describeDevice(), frames: stackFrames(error) };
  AsyncStorage.setItem(UNSENT_KEY, JSON.stringify(report))
    .then(sendUnsent)
    .catch(() => undefined);
}

export function watchForCrashes(): void {
  onUncaughtError(reportCrash);
  // The server's address is known only once the session has started.
  const stopWaiting = useSessionStore.subscribe(({ status }) => {
    if (status === 'starting') return;
    stopWaiting();
    sendUnsent().catch(() => undefined);
  });
}
