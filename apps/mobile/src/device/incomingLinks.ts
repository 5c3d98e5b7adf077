import { addEventListener, getLinkingURL } from 'expo-linking';

/** Reports the link that opened the app, and each that arrives later. Returns a way to stop. */
export function watchIncomingLinks(onLink: (url: string) => void): () => void {
  const first = getLinkingURL();
  if (first) onLink(first);
  const subscription = addEventListener('url', ({ url }) => onLink(url));
  return () => subscription.remove();
}

/** True in a phone's browser, where the app itself may be installed. */
export const mayHaveApp: boolean = false;
