import Search from 'lucide-react-native/icons/search';
import { ScrollView, View } from 'react-native';

import { ShiftToggle } from '@/components/location/ShiftToggle';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { TabHeader } from '@/components/ui/TabHeader';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { joinDetails } from '@/utils/wording';

import { JobSearchField } from './JobSearchField';

const FILTER_LABELS = { active: 'Active', completedToday: 'Completed today', all: 'All' };

/** `query` is null while the search field is closed. */
export function JobListHeader({ now, jobsLeftCount, isDayDone, filter, query, onFilterChange, onQueryChange }) {
  const { formatWeekday, formatTimeAgo } = useFormatters();
  const { lastSyncAt, pendingCount } = useSyncStatus();
  const syncAge = lastSyncAt && pendingCount === 0 && `synced ${formatTimeAgo(lastSyncAt, now)}`;
  const idleSummary = isDayDone ? 'all done today' : syncAge;
  const subtitle = joinDetails(formatWeekday(now), jobsLeftCount > 0 ? `${jobsLeftCount} left today` : idleSummary);
  const isCompact = useIsCompact();
  const searchButton = query === null && (
    <IconButton icon={Search} label="Search" variant="header" onPress={() => onQueryChange('')} />
  );
  const accessory = (
    <>
      {isCompact && searchButton}
      <ShiftToggle />
    </>
  );

  return (
    <TabHeader title="Jobs" subtitle={subtitle} accessory={accessory}>
      {query !== null && <JobSearchField query={query} onChange={onQueryChange} onClose={() => onQueryChange(null)} />}
      <View className="flex-row items-center gap-1">
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          <View role="radiogroup" aria-label="Filter" className="flex-row gap-1.5">
            {Object.entries(FILTER_LABELS).map(([value, label]) => (
              <Chip
                key={value}
                variant="header"
                label={label}
                isSelected={value === filter}
                onPress={() => onFilterChange(value)}
              />
            ))}
          </View>
        </ScrollView>
        {!isCompact && searchButton}
      </View>
    </TabHeader>
  );
}
