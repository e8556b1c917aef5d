import { useQuery } from '@tanstack/react-query';

import { MediaError } from '@/services/media/mediaError';

import { useIsOnline } from './useIsOnline';
import { useMediaLibrary } from './useMediaLibrary';

const RETRY_INTERVAL_MS = 30_000;

/** One query per file, so that concurrent viewers and the prefetch share one download. */
export const createMediaQuery = (mediaLibrary, { localPath, remotePath }) => ({
  queryKey: ['mediaFile', localPath, remotePath],
  queryFn: () => mediaLibrary.loadFileUri({ localPath, remotePath }),
  staleTime: 0,
  retry: false,
});

function getUnavailableReason(record, query, isOnline) {
  if (query.isError) {
    if (query.error instanceof MediaError) return 'diskFull';
    return isOnline ? 'downloadFailed' : 'offline';
  }
  if (query.data !== null) return null;
  return record.isPending ? 'missing' : 'notUploaded';
}

/**
 * Loads the image of a photo or a signature. `uri` and `unavailableReason` are both null while it loads.
 * A failed download is repeated on reconnect and at an interval.
 */
export function useMediaFile(record) {
  const mediaLibrary = useMediaLibrary();
  const isOnline = useIsOnline();
  const query = useQuery({
    ...createMediaQuery(mediaLibrary, record),
    // The key changes when the upload finishes; the image stays on screen meanwhile.
    placeholderData: (uri, previousQuery) => (previousQuery?.queryKey[1] === record.localPath ? uri : undefined),
    // Becoming enabled refetches, which retries a download that failed offline.
    enabled: ({ state }) => isOnline || state.status !== 'error',
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
  return { uri: query.data ?? null, unavailableReason: getUnavailableReason(record, query, isOnline) };
}
