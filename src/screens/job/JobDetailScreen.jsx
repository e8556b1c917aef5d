import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { CompletionSheet } from '@/components/completion/CompletionSheet';
import { JobUnavailable } from '@/components/job/JobUnavailable';
import { StatusButton } from '@/components/job/StatusButton';
import { JobSections } from '@/components/jobDetail/JobSections';
import { JobSummary } from '@/components/jobDetail/JobSummary';
import { JobTopBar } from '@/components/jobDetail/JobTopBar';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Skeleton } from '@/components/ui/Skeleton';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useMarkJobSeen } from '@/hooks/useMarkJobSeen';
import { JobRetentionContext, useRetainedJob } from '@/hooks/useRetainedJob';

const TITLE_SCROLL_OFFSET = 40;

function JobDetail({ job, onReport }) {
  const bottomInset = useBottomInset();
  const [isSummaryHidden, setIsSummaryHidden] = useState(false);
  const [isCompleting, setIsCompleting] = useState(false);

  return (
    <View className="flex-1 bg-background">
      <JobTopBar job={job} isSummaryHidden={isSummaryHidden} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsSummaryHidden(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
        contentContainerStyle={{ paddingBottom: job.isActive ? 0 : bottomInset }}
      >
        <JobSummary job={job} />
        <JobSections job={job} />
      </ScrollView>
      {job.isActive && (
        <Footer>
          <View className="flex-row flex-wrap gap-2.5">
            <Button label="Report" icon={NotebookPen} variant="secondary" onPress={onReport} />
            <StatusButton job={job} onComplete={() => setIsCompleting(true)} />
          </View>
        </Footer>
      )}
      <CompletionSheet jobId={job.id} isVisible={isCompleting} onClose={() => setIsCompleting(false)} />
    </View>
  );
}

export function JobDetailScreen({ navigation, route }) {
  const { jobId } = route.params;
  const { job, retention, isLoading, isError, refetch } = useRetainedJob(jobId);
  useMarkJobSeen(job);

  if (job) {
    return (
      <JobRetentionContext value={retention}>
        <JobDetail key={jobId} job={job} onReport={() => navigation.navigate('ProgressReport', { jobId })} />
      </JobRetentionContext>
    );
  }
  return (
    <View className="flex-1 bg-background">
      <JobTopBar job={null} />
      <ScrollView contentContainerClassName="grow p-4">
        {isLoading ? <Skeleton /> : <JobUnavailable reason={isError ? 'unreadable' : 'removed'} onRetry={refetch} />}
      </ScrollView>
    </View>
  );
}
