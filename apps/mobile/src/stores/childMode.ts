import { create } from 'zustand';
import { ApiClient } from '@/api/client';
import { deleteSecret, readSecret, writeSecret } from '@/device/secureStorage';
import { useSessionStore } from '@/session/sessionStore';

const SECRET = 'child-mode';

export interface SignedInChild {
  id: string;
  /** Carries the child's token, which is never stored. */
  api: ApiClient;
}

interface ChildMode {
  status: 'starting' | 'on' | 'off';
  /** False at the Welcome screen, where a restart begins. */
  loggingIn: boolean;
  child: SignedInChild | null;
}

export const useChildMode = create<ChildMode>(() => ({
  status: 'starting',
  loggingIn: false,
  child: null,
}));
const { getState, setState } = useChildMode;

/** While `on`, only the child's screens are mounted. Nothing is shown while `starting`. */
export function useChildModeStatus(): ChildMode['status'] {
  return useChildMode(({ status }) => status);
}

export async function enterChildMode(): Promise<void> {
  await writeSecret(SECRET, 'on');
  setState({ status: 'on', loggingIn: true, child: null });
}

export async function leaveChildMode(): Promise<void> {
  await deleteSecret(SECRET);
  setState({ status: 'off', loggingIn: false, child: null });
}

export function admitChild(id: string, baseUrl: string, token: string): void {
  setState({
    child: {
      id,
      api: new ApiClient({ baseUrl, token, onSessionEnd: () => setState({ child: null }) }),
    },
  });
}

// If it cannot be read, the diary stays shut.
void readSecret(SECRET)
  .catch(() => 'on')
  .then(
    (stored) => getState().status === 'starting' && setState({ status: stored ? 'on' : 'off' }),
  );

// Whoever signs in from Welcome has shown that they are a parent.
useSessionStore.subscribe(({ status }, before) => {
  if (status === 'signedIn' && before.status === 'signedOut') void leaveChildMode();
});
