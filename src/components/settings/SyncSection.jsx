import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';

import { PasswordPrompt } from '@/components/auth/PasswordPrompt';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useSession } from '@/contexts/SessionContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useSyncNow } from '@/hooks/useSyncNow';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { formatCount } from '@/utils/wording';

import { SyncButton } from './SyncButton';

const renderSignInRow = (openPrompt) => (
  <ListRow
    icon={KeyRound}
    color="warning"
    title="Sign in again"
    subtitle="Syncing waits for your password"
    onPress={openPrompt}
  />
);

export function SyncSection() {
  const now = useNow();
  const { isExpired } = useSession();
  const { formatRecentTime } = useFormatters();
  const { isOnline, pendingCount, lastSyncAt } = useSyncStatus();
  const { syncNow } = useSyncNow();
  const onlineIcon = pendingCount > 0 ? RefreshCw : CloudCheck;

  return (
    <View>
      <SectionLabel detail={!isOnline && 'Offline'} detailColor="warning">
        Sync
      </SectionLabel>
      <RowGroup>
        <ListRow
          icon={isOnline ? onlineIcon : CloudOff}
          title={pendingCount > 0 ? `${formatCount(pendingCount, 'change')} waiting` : 'Everything is sent'}
          subtitle={lastSyncAt ? `Last synced ${formatRecentTime(lastSyncAt, now)}` : 'Not synced yet'}
          actions={!isExpired && <SyncButton label="Sync now" variant="secondary" onSync={syncNow} />}
        />
        {isExpired && <PasswordPrompt renderTrigger={renderSignInRow} />}
      </RowGroup>
    </View>
  );
}
