import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { ContactButton } from '@/components/job/ContactButton';
import { StatusButton } from '@/components/job/StatusButton';
import { Icon } from '@/components/ui/Icon';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { STATUS_LABELS } from '@/domain/jobStatus';
import { useMarkJobSeen } from '@/hooks/useMarkJobSeen';
import { joinDetails } from '@/utils/wording';

const CHANGE_MARK_LABELS = { new: 'New', changed: 'Changed' };

function ChangeMark({ label }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-2 w-2 rounded-full bg-info" />
      <Text variant="label" weight="bold" color="info">
        {label}
      </Text>
    </View>
  );
}

/** Memoized, so a change to one job renders one card. `onOpen` and `onComplete` take the job's id and are stable. */
export const JobCard = memo(function JobCard({ job, schedule, isLate, isCurrent, onOpen, onComplete }) {
  // A job can be started from its card without being opened, and is then no longer new.
  useMarkJobSeen(job.changeMark === 'new' && job.status !== 'assigned' ? job : null);
  const address = [job.address, job.town].filter(Boolean).join(', ');
  const timing = joinDetails(schedule, isLate && 'late');
  const changeLabel = CHANGE_MARK_LABELS[job.changeMark];
  const hasPendingChanges = job.pendingCount > 0;
  const summary = [job.customerName, STATUS_LABELS[job.status], timing, address, changeLabel];

  return (
    <View className="mx-4 mb-3 rounded-card bg-surface">
      <Pressable
        role="button"
        aria-label={[...summary, hasPendingChanges && 'waiting to sync'].filter(Boolean).join(', ')}
        onPress={() => onOpen(job.id)}
        className="gap-0.5 px-4 py-3.5 active:opacity-60"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="supporting" weight="semibold" color={isLate ? 'danger' : 'muted'} className="shrink">
            {timing}
          </Text>
          <StatusPill status={job.status} />
        </View>
        <View className="flex-row items-center gap-3">
          <Text variant="subheading" numberOfLines={2} className="flex-1">
            {job.customerName}
          </Text>
          {changeLabel && <ChangeMark label={changeLabel} />}
        </View>
        <View className="flex-row items-center gap-3">
          <Text variant="supporting" numberOfLines={2} className="flex-1">
            {address}
          </Text>
          {hasPendingChanges && <Icon icon={CloudUpload} color="muted" size={18} />}
        </View>
      </Pressable>
      {isCurrent && (
        <View className="flex-row flex-wrap items-center gap-2 px-4 pb-4">
          <StatusButton job={job} size="medium" onComplete={onComplete} />
          <View className="flex-row gap-2">
            <ContactButton job={job} action="call" />
            <ContactButton job={job} action="navigate" />
          </View>
        </View>
      )}
    </View>
  );
});
