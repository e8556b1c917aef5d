import { AccessibilityInfo } from 'react-native';

import { useAdapters } from '@/contexts/ServicesContext';
import { STATUS_LABELS } from '@/domain/jobStatus';

import { useJobActions } from './useJobActions';

/** Returns the changeStatus action, confirmed by a haptic tap and a screen reader announcement. */
export function useChangeStatus() {
  const { haptics } = useAdapters();
  const actions = useJobActions();

  return async function changeStatus(jobId, statusTo, detail) {
    await actions.changeStatus(jobId, statusTo, detail);
    haptics.playImpact();
    AccessibilityInfo.announceForAccessibility(`Status: ${STATUS_LABELS[statusTo]}`);
  };
}
