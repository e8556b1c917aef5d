import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';

import { createQueryCache } from '@/hooks/queryCache';

const SessionContext = createContext(null);

export function SessionProvider({ session, children }) {
  const state = useSyncExternalStore(session.subscribe, session.getState);
  // Each account gets a cache of its own, so nothing that one worker loaded can be shown to the next.
  const cache = useMemo(() => createQueryCache(state.account), [state.account]);
  useEffect(() => cache.followStore(), [cache]);

  useEffect(() => {
    session.restore();
  }, [session]);

  const value = useMemo(() => {
    const { restore, signIn, signOut, countUnsavedWork } = session;
    return { ...state, worker: state.account?.worker ?? null, restore, signIn, signOut, countUnsavedWork };
  }, [session, state]);

  return (
    <SessionContext value={value}>
      <QueryClientProvider client={cache.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession() {
  const value = useContext(SessionContext);
  if (!value) throw new Error('useSession must be called inside SessionProvider');
  return value;
}

/** Returns the signed-in worker's account, as `openAccount` builds it. */
export function useAccount() {
  const { account } = useSession();
  if (!account) throw new Error('useAccount must be called while a worker is signed in');
  return account;
}
