import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { logger } from '@/utils/logger';
import { showErrorToast, showSuccessToast } from '@/utils/toast';
import { formatCount } from '@/utils/wording';

import { useMediaLibrary } from './useMediaLibrary';
import { describePhotoErrors } from './usePhotoSelection';

/** After Android ended the app behind the camera, adds the photo and reopens the screen that asked for it. */
export function usePhotoRecovery() {
  const mediaLibrary = useMediaLibrary();
  const navigation = useNavigation();

  const showRecovery = useEffectEvent((recovery) => {
    if (!recovery) return;
    const { jobId, routeName, addedCount } = recovery;
    navigation.navigate('JobDetail', { jobId });
    navigation.navigate(routeName, { jobId });

    const errorMessage = describePhotoErrors(recovery);
    if (errorMessage) showErrorToast(errorMessage);
    else showSuccessToast(`${formatCount(addedCount, 'photo')} added`);
  });

  useEffect(() => {
    mediaLibrary
      .recoverSelection()
      .then((recovery) => showRecovery(recovery))
      .catch((error) => logger.error('Photo recovery failed:', error.message));
  }, [mediaLibrary]);
}
