import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useDevicePermissions } from '@/hooks/useDevicePermissions';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocationSharing } from '@/hooks/useLocationSharing';
import { useNow } from '@/hooks/useNow';

import { BackgroundPermissionSheet } from './BackgroundPermissionSheet';

const SHARING_OPTIONS = [
  { value: true, label: 'On shift' },
  { value: false, label: 'Off' },
];

function PermissionBanners() {
  const { access, notificationPermission, requestNotifications } = useDevicePermissions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!access) return null;
  return (
    <>
      {access.background !== 'granted' && (
        <Banner
          title="Sharing stops if the app is closed"
          message="Location is allowed only while you use the app."
          actions={[{ label: 'Allow in background', onPress: () => setIsSheetVisible(true) }]}
        />
      )}
      {notificationPermission !== 'granted' && (
        <Banner
          icon={BellOff}
          title="Notifications are off"
          message="You won’t hear about new jobs until you open the app."
          actions={[{ label: 'Turn on', onPress: requestNotifications }]}
        />
      )}
      {isSheetVisible && <BackgroundPermissionSheet onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}

export function LocationSettingsSection() {
  const { isOnShift, isStarting, lastSentAt, setOnShift } = useLocationSharing();
  const { formatTimeAgo } = useFormatters();
  const now = useNow();
  const deliveryText = lastSentAt === null ? 'Nothing sent yet.' : `Last sent ${formatTimeAgo(lastSentAt, now)}.`;

  return (
    <View>
      <SectionLabel>Location sharing</SectionLabel>
      <Card className="gap-3">
        <SegmentedControl
          label="Location sharing"
          options={SHARING_OPTIONS}
          value={isOnShift || isStarting}
          onChange={setOnShift}
        />
        <Text variant="supporting">
          Your dispatcher sees where you are only while you’re on shift.{isOnShift && ` ${deliveryText}`}
        </Text>
        {isOnShift && <PermissionBanners />}
      </Card>
    </View>
  );
}
