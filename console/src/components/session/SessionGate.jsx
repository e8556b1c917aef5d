import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { apiClient } from '@console/api/client';
import { getErrorStatus } from '@console/api/errors';
import { organizationQuery, sessionQuery } from '@console/api/queries';
import { LoadingScreen } from '@console/components/layout/LoadingScreen';
import { ErrorState } from '@console/components/ui';
import { SessionContext } from '@console/contexts/SessionContext';
import { SignInPage } from '@console/pages/SignInPage';

import { ExpiredSessionDialog } from './ExpiredSessionDialog';

/** Renders `children` for a signed-in dispatcher and the sign-in page otherwise, at the same URL. */
export function SessionGate({ children }) {
  const session = useQuery(sessionQuery);
  const organization = useQuery({ ...organizationQuery, enabled: Boolean(session.data) });

  if (session.data === null) return <SignInPage />;
  if (session.data && organization.data) {
    return (
      <SessionProvider session={session.data} organization={organization.data}>
        {children}
      </SessionProvider>
    );
  }

  const failedQuery = [session, organization].find((query) => query.isError);
  if (!failedQuery) return <LoadingScreen />;
  return (
    <main className="flex min-h-dvh items-center justify-center">
      <h1 className="sr-only">Field Dispatch</h1>
      <ErrorState title="Field Dispatch didn’t load" error={failedQuery.error} onRetry={() => location.reload()} />
    </main>
  );
}

/** Keeps the page mounted behind the password prompt when the session expires, so that no typed text is lost. */
function SessionProvider({ session, organization, children }) {
  const [isExpired, setIsExpired] = useState(false);
  const expireSession = useCallback(() => setIsExpired(true), []);

  useEffect(() => {
    const interceptorId = apiClient.interceptors.response.use(undefined, (error) => {
      if (getErrorStatus(error) === 401) expireSession();
      throw error;
    });
    return () => apiClient.interceptors.response.eject(interceptorId);
  }, [expireSession]);

  const value = useMemo(
    () => ({ ...session, organization, isExpired, expireSession }),
    [session, organization, isExpired, expireSession],
  );

  return (
    <SessionContext value={value}>
      {children}
      {isExpired && <ExpiredSessionDialog username={session.worker.username} onSignedIn={() => setIsExpired(false)} />}
    </SessionContext>
  );
}
