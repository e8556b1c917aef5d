import { useMediaPrefetch } from '@/hooks/useMediaPrefetch';
import { usePhotoRecovery } from '@/hooks/usePhotoRecovery';

/** Mounted once inside the navigator while a worker is signed in. */
export function PhotoHost() {
  usePhotoRecovery();
  useMediaPrefetch();
  return null;
}
