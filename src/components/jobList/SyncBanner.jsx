import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useState } from 'react';
import { Pressable } from 'react-native';

import { PasswordPrompt } from '@/components/auth/PasswordPrompt';
import { BANNER_TONES } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/contexts/SessionContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { formatCount, joinDetails } from '@/utils/wording';

// With a good connection a change is sent at once; a banner that flashed meanwhile would move the list under a finger.
const PENDING_DELAY_MS = 2000;

/** Returns true once `condition` has held for `delayMs`. */
function useSustainedCondition(condition, delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timeoutId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timeoutId);
      setHasElapsed(false);
    };
  }, [condition, delayMs]);
  return condition && hasElapsed;
}

function describeProblem({ isOnline, isExpired, hasSyncError, failedCount }) {
  if (!isOnline) return { icon: CloudOff, tone: 'warning', summary: 'Offline' };
  if (isExpired) return { icon: KeyRound, tone: 'warning', summary: 'Sign in again' };
  if (failedCount > 0) return { icon: CloudAlert, tone: 'danger', summary: `Couldn’t send ${failedCount}` };
  if (hasSyncError) return { icon: CloudAlert, tone: 'warning', summary: 'Can’t reach the office' };
  return null;
}

function BannerBar({ icon, tone, message, onPress }) {
  const { className, color } = BANNER_TONES[tone];
  useAnnouncement(message);
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-2.5 px-4 py-2 active:opacity-70 ${className}`}
    >
      <Icon icon={icon} color={color} size={18} />
      <Text variant="supporting" weight="semibold" color={color} maxFontSizeMultiplier={1.5} className="flex-1">
        {message}
      </Text>
      <Icon icon={ChevronRight} color={color} size={18} />
    </Pressable>
  );
}

export function SyncBanner() {
  const navigation = useNavigation();
  const { isExpired } = useSession();
  const { pendingCount, ...syncStatus } = useSyncStatus();
  const isBacklogged = useSustainedCondition(pendingCount > 0, PENDING_DELAY_MS);
  const problem = describeProblem({ ...syncStatus, isExpired });
  if (!problem && !isBacklogged) return null;

  const { icon = CloudUpload, tone = 'neutral', summary } = problem ?? {};
  const message = joinDetails(summary, pendingCount > 0 && `${formatCount(pendingCount, 'change')} waiting to sync`);
  const renderBar = (onPress) => <BannerBar icon={icon} tone={tone} message={message} onPress={onPress} />;

  if (isExpired && syncStatus.isOnline) return <PasswordPrompt renderTrigger={renderBar} />;
  return renderBar(() => navigation.navigate('Settings'));
}
