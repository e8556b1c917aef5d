import { useMemo } from 'react';

import { useAdapters } from '@/contexts/ServicesContext';
import { useAccount } from '@/contexts/SessionContext';
import { createMediaLibrary } from '@/services/media/mediaLibrary';

export function useMediaLibrary() {
  const account = useAccount();
  const adapters = useAdapters();
  return useMemo(() => createMediaLibrary({ account, adapters }), [account, adapters]);
}
