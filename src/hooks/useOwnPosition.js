import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/contexts/ServicesContext';
import { logger } from '@/utils/logger';

const NO_POSITIONS = { position: null, firstPosition: null };

/**
 * Follows the phone's position while the screen is focused and `access` allows it. These fixes never leave the phone.
 * `firstPosition` is the first fix since the screen gained focus.
 */
export function useOwnPosition(access) {
  const { location } = useAdapters();
  const isFocused = useIsFocused();
  const isAllowed = access?.foreground === 'granted' && access.areServicesEnabled;
  const [positions, setPositions] = useState(NO_POSITIONS);

  useEffect(() => {
    if (!isFocused || !isAllowed) return;
    let firstPosition = null;
    const subscribing = location
      .watchPosition((position) => {
        firstPosition ??= position;
        setPositions({ position, firstPosition });
      })
      .catch((error) => logger.warn('Watching the position failed:', error.message));
    return () => {
      subscribing.then((unsubscribe) => unsubscribe?.());
    };
  }, [location, isFocused, isAllowed]);

  return isAllowed ? positions : NO_POSITIONS;
}
