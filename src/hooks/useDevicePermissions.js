import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/contexts/ServicesContext';
import { requestForegroundAccess } from '@/services/location/requestAccess';

import { useLocationSharing } from './useLocationSharing';

const QUERY_KEY = ['devicePermissions'];

/**
 * Returns the location access and the notification permission, both undefined until they are read, and the functions
 * that ask for them. They are read again whenever the worker may have answered a prompt or visited the settings.
 */
export function useDevicePermissions() {
  const { appState, links, location, notifications } = useAdapters();
  const queryClient = useQueryClient();
  const { isStarting } = useLocationSharing();
  const { data, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => ({
      access: await location.getAccess(),
      notificationPermission: await notifications.getPermission(),
    }),
  });

  useEffect(() => {
    if (!isStarting) refetch();
    return appState.subscribe((isForeground) => isForeground && refetch());
  }, [appState, isStarting, refetch]);

  async function refreshAfter(request) {
    const result = await request;
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    return result;
  }

  /** A blocked permission has no prompt any more, so the system settings open instead. */
  const requestOrOpenSettings = (status, request) =>
    refreshAfter(status === 'blocked' ? links.openSettings() : request());

  return {
    ...data,
    requestForeground: () => refreshAfter(requestForegroundAccess(location)),
    requestBackground: () => requestOrOpenSettings(data?.access.background, location.requestBackgroundPermission),
    requestNotifications: () => requestOrOpenSettings(data?.notificationPermission, notifications.requestPermission),
  };
}
