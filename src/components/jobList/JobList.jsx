import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { isJobLate } from '@/domain/jobList';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemeColors } from '@/hooks/useThemeColors';
import { formatCount } from '@/utils/wording';

import { JobCard } from './JobCard';

const getItemKey = (item) => item.id;
const getItemType = (item) => item.type;

// FlashList would otherwise scroll to hide a job that arrives above the first row.
const SCROLL_ANCHORING = { disabled: true };

function DayLabel({ sectionKey, jobCount, now }) {
  const { formatDay } = useFormatters();
  const isOverdue = sectionKey === 'overdue';
  return (
    <View className="px-4 pt-2">
      <SectionLabel color={isOverdue ? 'danger' : 'muted'} detail={formatCount(jobCount, 'job')}>
        {isOverdue ? 'Overdue' : formatDay(sectionKey, now)}
      </SectionLabel>
    </View>
  );
}

/** Lists `items` from useJobList under `header`, or shows `emptyState`. Both can be pulled to refresh. */
export function JobList({ items, currentJobId, now, header, emptyState, isRefreshing, onRefresh, ...cardHandlers }) {
  const colors = useThemeColors();
  const { formatDay, formatTimeWindow } = useFormatters();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function renderItem({ item }) {
    if (item.type === 'section') return <DayLabel sectionKey={item.sectionKey} jobCount={item.jobCount} now={now} />;
    const { job, isUnderOwnDay } = item;
    const timeWindow = formatTimeWindow(job.scheduledStart, job.durationMin);
    return (
      <JobCard
        job={job}
        schedule={isUnderOwnDay ? timeWindow : `${formatDay(job.scheduledStart, now)}, ${timeWindow}`}
        isLate={isUnderOwnDay && isJobLate(item, now)}
        isCurrent={job.id === currentJobId}
        {...cardHandlers}
      />
    );
  }

  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    refreshControl: <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={colors.muted} />,
  };

  if (items.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow" {...scrollProps}>
        {header}
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={header}
      {...scrollProps}
    />
  );
}
