import { useRef, useState } from 'react';

import { logger } from '@/utils/logger';
import { showErrorToast } from '@/utils/toast';

/**
 * Wraps `onPress` so that presses are ignored while its promise is pending. A rejection that `onPress` does not
 * handle itself is logged and shown, so no action fails silently.
 */
export function useExclusivePress(onPress) {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress?.();
    if (!result?.then) return;

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } catch (error) {
      logger.error('Press handler rejected:', error.message);
      showErrorToast('That didn’t work. Try again.');
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { handlePress, isPending };
}
