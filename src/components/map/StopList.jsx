import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Locate from 'lucide-react-native/icons/locate';
import MapIcon from 'lucide-react-native/icons/map';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import { StopCard } from './StopCard';

const NOTICES = {
  offline: { icon: CloudOff, title: 'You’re offline', message: 'The map is back when you reconnect.' },
  noMapKey: { tone: 'neutral', message: 'This version of the app has no map, so your jobs are listed.' },
};

function Separator() {
  return <View className="h-3" />;
}

/** The map's list form. `notice` is a key of NOTICES or null; `onRequestPosition` is null if it would not help. */
export function StopList({ stops, position, notice, onOpenJob, onRequestPosition }) {
  if (stops.length === 0) {
    return <EmptyState icon={MapIcon} title="No active jobs" message="Jobs from your dispatcher show up here." />;
  }

  const header = (notice || onRequestPosition) && (
    <View className="gap-3 pb-3">
      {notice && <Banner {...NOTICES[notice]} />}
      {onRequestPosition && (
        <Button label="Show distances" icon={Locate} variant="surface" size="small" onPress={onRequestPosition} />
      )}
    </View>
  );

  return (
    <FlashList
      data={stops}
      extraData={position}
      keyExtractor={({ job }) => job.id}
      renderItem={({ item }) => <StopCard stop={item} position={position} onPress={onOpenJob} />}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Separator}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: 16 }}
    />
  );
}
