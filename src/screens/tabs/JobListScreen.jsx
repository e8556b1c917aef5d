import { useCallback, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { CompletionSheet } from '@/components/completion/CompletionSheet';
import { NoticeList } from '@/components/job/NoticeList';
import { JobList } from '@/components/jobList/JobList';
import { JobListEmptyState } from '@/components/jobList/JobListEmptyState';
import { JobListHeader } from '@/components/jobList/JobListHeader';
import { SyncBanner } from '@/components/jobList/SyncBanner';
import { isBlank } from '@/domain/text';
import { useJobList } from '@/hooks/useJobList';
import { useNow } from '@/hooks/useNow';
import { useSyncNow } from '@/hooks/useSyncNow';

export function JobListScreen({ navigation }) {
  const now = useNow();
  const [filter, setFilter] = useState('active');
  const [query, setQuery] = useState(null);
  const [completingJobId, setCompletingJobId] = useState(null);
  const deferredQuery = useDeferredValue(query ?? '');
  const list = useJobList({ filter, query: deferredQuery, now });
  const { syncNow, isRefreshing } = useSyncNow();
  const openJob = useCallback((jobId) => navigation.navigate('JobDetail', { jobId }), [navigation]);

  return (
    <View className="flex-1 bg-background">
      <JobListHeader
        now={now}
        jobsLeftCount={list.jobsLeftCount}
        isDayDone={list.isDayDone}
        filter={filter}
        query={query}
        onFilterChange={setFilter}
        onQueryChange={setQuery}
      />
      <SyncBanner />
      <JobList
        key={filter}
        items={list.items}
        currentJobId={list.currentJobId}
        now={now}
        isRefreshing={isRefreshing}
        onRefresh={syncNow}
        onOpen={openJob}
        onComplete={setCompletingJobId}
        header={
          <View className="pt-2">
            <NoticeList className="px-4 py-2" />
          </View>
        }
        emptyState={
          <JobListEmptyState
            filter={filter}
            isSearching={!isBlank(deferredQuery)}
            isLoading={list.isLoading}
            isError={list.isError}
            onReload={list.refetch}
            onSync={syncNow}
            onSearchAll={() => setFilter('all')}
          />
        }
      />
      {completingJobId && (
        <CompletionSheet jobId={completingJobId} isVisible onClose={() => setCompletingJobId(null)} />
      )}
    </View>
  );
}
