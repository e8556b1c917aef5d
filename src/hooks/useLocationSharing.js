import { useSyncExternalStore } from 'react';

import { useAdapters, useServices } from '@/contexts/ServicesContext';
import { showErrorToast, showSuccessToast } from '@/utils/toast';

/** Returns the SharingState of the location sharing service, and its controls. */
export function useLocationSharing() {
  const { location, haptics } = useAdapters();
  const { locationSharing } = useServices();
  const state = useSyncExternalStore(locationSharing.subscribe, locationSharing.getState);

  async function startShift() {
    await locationSharing.startShift();
    const { isOnShift, startPrompt } = locationSharing.getState();
    if (!isOnShift || startPrompt !== null) return;
    const { background } = await location.getAccess();
    if (background !== 'granted') showSuccessToast('On shift. Sharing stops if the app is closed.');
  }

  function setOnShift(isOnShift) {
    if (state.isStarting || isOnShift === state.isOnShift) return;
    haptics.playImpact();
    const change = isOnShift ? startShift() : locationSharing.endShift();
    change.catch(() => showErrorToast('Couldn’t change location sharing. Try again.'));
  }

  return { ...state, setOnShift, dismissPrompt: locationSharing.dismissPrompt };
}
