import CloudOff from 'lucide-react-native/icons/cloud-off';
import List from 'lucide-react-native/icons/list';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenStatusBar } from '@/components/ui/ScreenStatusBar';
import { Text } from '@/components/ui/Text';
import { useAdapters } from '@/contexts/ServicesContext';
import { useThemeColors } from '@/hooks/useThemeColors';

import { FLOATING_STYLE } from './floatingStyle';
import { JobPin, OwnPositionMarker } from './Markers';
import { PinJobsSheet } from './PinJobsSheet';
import { StopStrip } from './StopStrip';

const CONTROL_COLUMN_WIDTH = 48;
const INITIAL_STRIP_HEIGHT = 160;

function MapButton(props) {
  return (
    <View className="rounded-full" style={FLOATING_STYLE}>
      <IconButton variant="surface" {...props} />
    </View>
  );
}

function NoStopsCard() {
  return (
    <Card className="mx-4 my-3" style={FLOATING_STYLE}>
      <Text variant="subheading">No active jobs</Text>
      <Text variant="supporting">Jobs from your dispatcher show up here as pins.</Text>
    </Card>
  );
}

/** The map with its pins, controls and card strip. `camera` is the result of useMapCamera. */
export function JobMap({ stops, pins, position, camera, isOnline, onOpenJob, onShowList, onRequestPosition }) {
  const { MapView } = useAdapters();
  const { isDark } = useThemeColors();
  const insets = useSafeAreaInsets();
  const [stripHeight, setStripHeight] = useState(INITIAL_STRIP_HEIGHT);
  const [openPin, setOpenPin] = useState(null);
  const { selectedJobId } = camera;

  const pressPin = (pin) => (pin.stops.length === 1 ? onOpenJob(pin.stops[0].job.id) : setOpenPin(pin));

  return (
    <View className="flex-1 bg-background">
      <ScreenStatusBar />
      <MapView
        region={camera.region}
        cameraRequestId={camera.requestId}
        padding={{ top: insets.top, right: CONTROL_COLUMN_WIDTH, bottom: stripHeight, left: 8 }}
        colorScheme={isDark ? 'dark' : 'light'}
      >
        {position && <OwnPositionMarker position={position} />}
        {pins.map((pin) => (
          <JobPin key={pin.key} pin={pin} selectedJobId={selectedJobId} onPress={pressPin} />
        ))}
      </MapView>
      {!isOnline && (
        <View className="absolute left-4 right-20" style={{ top: insets.top + 12 }}>
          <Banner icon={CloudOff} message="Offline. Some streets may be missing." />
        </View>
      )}
      <View className="absolute right-4 gap-2.5" style={{ top: insets.top + 12 }}>
        <MapButton icon={List} label="Show list" onPress={onShowList} />
        {pins.length > 0 && <MapButton icon={Scan} label="Show all jobs" onPress={camera.showOverview} />}
        <MapButton
          icon={position ? LocateFixed : Locate}
          label="Show my position"
          onPress={position ? () => camera.showPoint(position) : onRequestPosition}
        />
      </View>
      <View
        className="absolute inset-x-0 bottom-0"
        onLayout={(event) => setStripHeight(event.nativeEvent.layout.height)}
      >
        {stops.length === 0 ? (
          <NoStopsCard />
        ) : (
          <StopStrip
            stops={stops}
            position={position}
            selectedJobId={selectedJobId}
            onSelect={camera.showJob}
            onOpen={onOpenJob}
          />
        )}
      </View>
      {openPin && <PinJobsSheet pin={openPin} onOpen={onOpenJob} onClose={() => setOpenPin(null)} />}
    </View>
  );
}
