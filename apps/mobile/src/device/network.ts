import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface NetworkListeners {
  onConnection(connected: boolean): void;
  onForeground(inFront: boolean): void;
}

/** Reports the connection at once and on each change. Returns a function that stops it. */
export function watchNetwork(serverUrl: string, listeners: NetworkListeners): () => void {
  // Left alone, NetInfo probes a Google address. Sync finds out for itself whether the server answers.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    listeners.onConnection(isConnected !== false),
  );
  const appState = AppState.addEventListener('change', (state) =>
    listeners.onForeground(state === 'active'),
  );
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
