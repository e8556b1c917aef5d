import { useEffect } from 'react';
import { View } from 'react-native';

import { FailureScreen } from '@/components/app/FailureScreen';
import { useAdapters } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { SignInScreen } from '@/screens/auth/SignInScreen';

import { SignedInNavigator } from './SignedInNavigator';

/** Chooses what the session allows. The splash screen stays up until the stored session has been read. */
export function SessionGate() {
  const { splashScreen } = useAdapters();
  const { status, worker, restore } = useSession();

  useEffect(() => {
    if (status !== 'loading') splashScreen.hide();
  }, [status, splashScreen]);

  if (status === 'signedIn') return <SignedInNavigator key={worker.id} />;
  if (status === 'signedOut') return <SignInScreen />;
  if (status === 'loading') return <View className="flex-1 bg-header" />;
  return (
    <FailureScreen
      title="Couldn’t open your jobs"
      message="Nothing was erased. Check that the phone has free storage, then try again."
      onRetry={restore}
    />
  );
}
