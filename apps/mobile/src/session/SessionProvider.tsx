import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { Session } from './session';
import { SessionContext } from './useSession';

interface Props {
  session: Session;
  children: ReactNode;
}

export function SessionProvider({ session, children }: Props): ReactElement {
  return (
    // The key drops every screen's state when a different session begins.
    <SessionContext.Provider key={session.token} value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext.Provider>
  );
}
