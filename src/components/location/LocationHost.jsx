import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAdapters } from '@/contexts/ServicesContext';
import { useLocationSharing } from '@/hooks/useLocationSharing';

import { BackgroundPermissionSheet } from './BackgroundPermissionSheet';
import { SharingProblemSheet } from './SharingProblemSheet';

/** Shows the location sharing sheets over any screen, and opens the job of a tapped notification. */
export function LocationHost() {
  const { notifications } = useAdapters();
  const navigation = useNavigation();
  const { startPrompt, endReason, dismissPrompt, setOnShift } = useLocationSharing();
  const prompt = endReason ?? startPrompt;

  useEffect(
    () =>
      notifications.subscribeToPresses(({ jobId }) => {
        if (jobId) navigation.navigate('JobDetail', { jobId });
        else navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true });
      }),
    [notifications, navigation],
  );

  if (prompt === null) return null;
  if (prompt === 'background') return <BackgroundPermissionSheet onClose={dismissPrompt} />;

  async function retry() {
    await dismissPrompt();
    setOnShift(true);
  }

  return (
    <SharingProblemSheet problem={prompt} hasShiftEnded={endReason !== null} onRetry={retry} onClose={dismissPrompt} />
  );
}
