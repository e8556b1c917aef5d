import { View } from 'react-native';

import { useAdapters } from '@/contexts/ServicesContext';
import { STATUS_LABELS } from '@/domain/jobStatus';

import { StopBadge } from './StopBadge';

const MARKER_SHADOW = { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.4)' };
const Z_INDEXES = { ownPosition: 1, pin: 2, selectedPin: 3 };

function describePin({ stops }) {
  if (stops.length > 1) return `Pin: ${stops.length} jobs`;
  const [{ job }] = stops;
  return `Pin: ${job.customerName}, ${STATUS_LABELS[job.status]}`;
}

export function JobPin({ pin, selectedJobId, onPress }) {
  const { MapMarker } = useAdapters();
  const selectedStop = pin.stops.find(({ job }) => job.id === selectedJobId);
  const stop = selectedStop ?? pin.stops[0];
  const size = selectedStop ? 40 : 30;
  return (
    <MapMarker
      key={[stop.number, stop.job.status, pin.stops.length, size].join()}
      lat={pin.lat}
      lng={pin.lng}
      zIndex={selectedStop ? Z_INDEXES.selectedPin : Z_INDEXES.pin}
      accessibilityLabel={describePin(pin)}
      onPress={() => onPress(pin)}
    >
      {/* The padding completes the 48 dp touch target and keeps the shadow inside the marker's bitmap. */}
      <View collapsable={false} className="p-1.5">
        <View className="rounded-full bg-white p-[3px]" style={MARKER_SHADOW}>
          <StopBadge stop={stop} extraCount={pin.stops.length - 1} size={size} />
        </View>
      </View>
    </MapMarker>
  );
}

export function OwnPositionMarker({ position }) {
  const { MapMarker } = useAdapters();
  return (
    <MapMarker lat={position.lat} lng={position.lng} zIndex={Z_INDEXES.ownPosition} accessibilityLabel="Your position">
      <View collapsable={false} className="h-12 w-12 items-center justify-center rounded-full bg-blue-600/20">
        <View className="h-5 w-5 rounded-full border-[3px] border-white bg-blue-600" style={MARKER_SHADOW} />
      </View>
    </MapMarker>
  );
}
