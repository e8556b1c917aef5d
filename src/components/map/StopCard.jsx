import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Route from 'lucide-react-native/icons/route';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useAdapters } from '@/contexts/ServicesContext';
import { calculateDistanceM, formatDistance, hasCoordinates } from '@/domain/geo';
import { useFormatters } from '@/hooks/useFormatters';

import { StopBadge } from './StopBadge';

function Distance({ job, position }) {
  const { locale } = useAdapters();
  const isOnMap = hasCoordinates(job);
  if (isOnMap && !position) return null;
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon icon={isOnMap ? Route : MapPinOff} color="muted" size={16} />
      <Text variant="supporting" weight="medium" className="shrink">
        {isOnMap ? formatDistance(calculateDistanceM(position, job), locale.getLocale()) : 'No pin'}
      </Text>
    </View>
  );
}

/** A job in the map's strip or list. `position` is the phone's, or null. */
export function StopCard({ stop, position, style, onPress }) {
  const { formatDay, formatTimeWindow } = useFormatters();
  const { job } = stop;
  return (
    <Pressable
      role="button"
      onPress={() => onPress(job.id)}
      className="rounded-card bg-surface active:bg-secondary"
      style={style}
    >
      <View className="flex-row gap-3 p-4">
        <StopBadge stop={stop} />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading" numberOfLines={1}>
            {job.customerName}
          </Text>
          <Text variant="supporting" numberOfLines={1}>
            {[job.address, job.town].filter(Boolean).join(', ')}
          </Text>
          <Text variant="supporting" weight="medium" color="primary">
            {formatDay(job.scheduledStart)}, {formatTimeWindow(job.scheduledStart, job.durationMin)}
          </Text>
          <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-2">
            <StatusPill status={job.status} />
            <Distance job={job} position={position} />
          </View>
        </View>
      </View>
    </Pressable>
  );
}
