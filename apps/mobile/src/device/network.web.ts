import type { NetworkListeners } from './network';

export function watchNetwork(_serverUrl: string, listeners: NetworkListeners): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal };
  const reportConnection = (): void => listeners.onConnection(navigator.onLine);
  window.addEventListener('online', reportConnection, options);
  window.addEventListener('offline', reportConnection, options);
  document.addEventListener(
    'visibilitychange',
    () => listeners.onForeground(!document.hidden),
    options,
  );
  reportConnection();
  return () => watching.abort();
}
