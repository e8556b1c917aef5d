import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { JobMap } from '@/components/map/JobMap';
import { StopList } from '@/components/map/StopList';
import { useMapCamera } from '@/components/map/useMapCamera';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { TabHeader } from '@/components/ui/TabHeader';
import { useAdapters } from '@/contexts/ServicesContext';
import { findAccessProblem } from '@/domain/location/access';
import { getOverviewRegion, groupStopsIntoPins, listStops } from '@/domain/location/mapStops';
import { useDevicePermissions } from '@/hooks/useDevicePermissions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useJobIndex } from '@/hooks/useJobIndex';
import { useOwnPosition } from '@/hooks/useOwnPosition';
import { showErrorToast } from '@/utils/toast';
import { formatCount } from '@/utils/wording';

function getListNotice(hasMapKey, isOnline) {
  if (!hasMapKey) return 'noMapKey';
  return isOnline ? null : 'offline';
}

export function MapScreen({ navigation, route }) {
  const { hasMapKey } = useAdapters().config;
  const isOnline = useIsOnline();
  const { jobs, isLoading, isError, refetch } = useJobIndex();
  const { access, requestForeground } = useDevicePermissions();
  const { position, firstPosition } = useOwnPosition(access);
  const [prefersMap, setPrefersMap] = useState(null);

  const requestedJobId = route.params?.jobId;
  const stops = useMemo(() => listStops(jobs, requestedJobId), [jobs, requestedJobId]);
  const pins = useMemo(() => groupStopsIntoPins(stops), [stops]);
  const camera = useMapCamera({
    stops,
    overviewRegion: getOverviewRegion(pins, firstPosition),
    routeParams: route.params,
  });
  const canShowMap = hasMapKey && camera.region !== null && !isLoading && !isError;

  const openJob = (jobId) => navigation.navigate('JobDetail', { jobId });

  async function requestPosition() {
    const problem = findAccessProblem(await requestForeground());
    if (problem !== null && problem !== 'approximate')
      showErrorToast('Allow location in your phone’s settings to see where you are.');
  }

  if (canShowMap && (prefersMap ?? isOnline)) {
    return (
      <JobMap
        stops={stops}
        pins={pins}
        position={position}
        camera={camera}
        isOnline={isOnline}
        onOpenJob={openJob}
        onShowList={() => setPrefersMap(isOnline ? false : null)}
        onRequestPosition={requestPosition}
      />
    );
  }

  const activeCount = stops.filter(({ job }) => job.isActive).length;
  const canRequestPosition =
    access !== undefined && findAccessProblem(access) !== null && position === null && pins.length > 0;

  return (
    <View className="flex-1 bg-background">
      <TabHeader
        title="Map"
        subtitle={activeCount > 0 ? formatCount(activeCount, 'active job') : null}
        accessory={
          canShowMap && (
            <IconButton
              icon={MapIcon}
              label="Show map"
              variant="header"
              onPress={() => setPrefersMap(isOnline ? null : true)}
            />
          )
        }
      />
      {isLoading && (
        <View className="p-4">
          <Skeleton />
        </View>
      )}
      {isError && (
        <EmptyState icon={CircleAlert} title="Couldn’t open your jobs" message="Your saved work is safe on this phone.">
          <Button label="Try again" onPress={refetch} />
        </EmptyState>
      )}
      {!isLoading && !isError && (
        <StopList
          stops={stops}
          position={position}
          notice={getListNotice(hasMapKey, isOnline)}
          onOpenJob={openJob}
          onRequestPosition={canRequestPosition ? requestPosition : null}
        />
      )}
    </View>
  );
}
