import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';

import { Banner } from '@/components/ui/Banner';
import { useFormatters } from '@/hooks/useFormatters';

export function ClosedJobBanner({ job }) {
  const { formatDayAndTime } = useFormatters();
  if (job.status === 'cancelled') {
    return <Banner tone="danger" icon={CircleX} title="Cancelled by the office" message="This job is read-only." />;
  }
  return (
    <Banner
      tone="neutral"
      icon={CircleCheck}
      title={`Completed · ${formatDayAndTime(job.completedAt ?? job.updatedAt)}`}
      message="This job is read-only. You can still quote or invoice it."
    />
  );
}
