import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Says why the list has no rows. A list that could not be read or downloaded is never shown as having no jobs. */
export function JobListEmptyState({ filter, isSearching, isLoading, isError, onReload, onSync, onSearchAll }) {
  const navigation = useNavigation();
  const { lastSyncAt, isSyncing } = useSyncStatus();
  const isDownloaded = lastSyncAt !== null;

  if (isLoading || (!isDownloaded && isSyncing)) {
    return (
      <View className="px-4 pt-2">
        <Skeleton cardCount={4} />
      </View>
    );
  }
  if (isError) {
    return (
      <EmptyState icon={CircleAlert} title="Couldn’t open your jobs" message="Your saved work is safe on this phone.">
        <Button label="Try again" onPress={onReload} />
      </EmptyState>
    );
  }
  if (!isDownloaded) {
    return (
      <EmptyState icon={CloudOff} title="Your jobs haven’t downloaded yet" message="Check your signal, then try again.">
        <Button label="Try again" onPress={onSync} />
      </EmptyState>
    );
  }
  if (isSearching) {
    return (
      <EmptyState icon={SearchX} title="No matching jobs" message="Try a name, street, phone or job number.">
        {filter !== 'all' && <Button label="Search all jobs" onPress={onSearchAll} />}
      </EmptyState>
    );
  }
  if (filter === 'completedToday') {
    return (
      <EmptyState icon={CircleCheck} title="Nothing completed yet today" message="Jobs you finish show up here." />
    );
  }
  return (
    <EmptyState
      icon={ClipboardCheck}
      title="No jobs assigned to you"
      message="New jobs from your dispatcher show up here."
    >
      <Button label="New job" icon={Plus} onPress={() => navigation.navigate('NewJob')} />
    </EmptyState>
  );
}
