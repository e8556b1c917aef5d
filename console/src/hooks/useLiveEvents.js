import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useSession } from '@console/contexts/SessionContext';
import { createCacheUpdater } from '@console/live/cacheUpdater';
import { openEventConnection } from '@console/live/eventConnection';

/**
 * Keeps the query cache current from the server's events. The layout calls it once.
 *
 * @returns {{state: 'connecting' | 'live' | 'lost', lostAt?: number}}
 */
export function useLiveEvents() {
  const queryClient = useQueryClient();
  const { isExpired, expireSession } = useSession();
  const [connection, setConnection] = useState({ state: 'connecting' });

  useEffect(() => {
    if (isExpired) return undefined;
    const applyEvent = createCacheUpdater(queryClient);
    return openEventConnection({
      onEvent: (event) => {
        if (event.type === 'ready') setConnection({ state: 'live' });
        applyEvent(event);
      },
      onDisconnect: () => {
        const lostAt = Date.now();
        setConnection((current) => (current.state === 'lost' ? current : { state: 'lost', lostAt }));
      },
      onUnauthorized: expireSession,
    });
  }, [queryClient, isExpired, expireSession]);

  return connection;
}
