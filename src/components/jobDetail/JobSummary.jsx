import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/contexts/SessionContext';
import { calculateMinutesOnSite } from '@/domain/timeOnSite';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/utils/wording';

import { StatusSteps } from './StatusSteps';

function getTitleVariant(customerName) {
  if (customerName.length > 48) return 'subheading';
  return customerName.length > 20 ? 'heading' : 'title';
}

export function JobSummary({ job }) {
  const navigation = useNavigation();
  const now = useNow();
  const { clock } = useAccount();
  const { formatDay, formatDuration, formatTimeWindow } = useFormatters();
  const schedule = `${formatDay(job.scheduledStart, now)}, ${formatTimeWindow(job.scheduledStart, job.durationMin)}`;
  // Reports carry the server's time, so a phone with a wrong clock must not measure against its own.
  const minutesOnSite = calculateMinutesOnSite(job.reports, clock.now());

  return (
    <View className="gap-4 bg-header px-4 pb-4">
      {/* Fills the gap that opens above the header when iOS bounces the scroll view. */}
      <View className="absolute bottom-full left-0 right-0 h-[600px] bg-header" />
      <View>
        <View className="min-h-12 flex-row items-center gap-3">
          <Text
            role="heading"
            variant={getTitleVariant(job.customerName)}
            color="onHeader"
            selectable
            className="flex-1"
          >
            {job.customerName}
          </Text>
          {job.isActive && (
            <IconButton
              icon={Pencil}
              label="Edit details"
              variant="header"
              onPress={() => navigation.navigate('JobForm', { jobId: job.id })}
              className="self-start"
            />
          )}
        </View>
        <Text variant="supporting" color="headerMuted">
          {joinDetails(schedule, minutesOnSite > 0 && `on site ${formatDuration(minutesOnSite)}`)}
        </Text>
      </View>
      {job.status !== 'cancelled' && <StatusSteps status={job.status} />}
    </View>
  );
}
