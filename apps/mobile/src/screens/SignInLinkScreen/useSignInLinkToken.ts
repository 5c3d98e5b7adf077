import { SIGN_IN_LINK_KEY } from '@homeed/shared/api/accounts';
import { useEffect, useState } from 'react';
import { watchIncomingLinks } from '@/device/incomingLinks';

/** The token of an e-mailed link that has opened the app, and a way to drop it. */
export function useSignInLinkToken(): [string | null, () => void] {
  const [token, setToken] = useState<string | null>(null);
  useEffect(
    () =>
      watchIncomingLinks((url) => {
        const found = new URLSearchParams(url.split('#')[1] ?? '').get(SIGN_IN_LINK_KEY);
        if (found) setToken(found);
      }),
    [],
  );
  return [token, () => setToken(null)];
}
