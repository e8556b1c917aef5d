import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Banner } from '@/components/ui/Banner';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';

const OFFLINE_TITLE = 'Connect to sign in';

/** Shows the SignInError `error`, or that the phone is offline. */
export function SignInProblem({ error }) {
  const isOnline = useIsOnline();
  const isUnreachable = error ? error.code === 'offline' : !isOnline;
  useAnnouncement(isUnreachable ? OFFLINE_TITLE : null);

  if (!isUnreachable) return <ErrorLine message={error?.userMessage} />;
  return <Banner icon={CloudOff} title={OFFLINE_TITLE} message="Check your signal or Wi-Fi, then try again." />;
}
