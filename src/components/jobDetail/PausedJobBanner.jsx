import Pause from 'lucide-react-native/icons/pause';

import { Banner } from '@/components/ui/Banner';
import { useFormatters } from '@/hooks/useFormatters';

/** Shows why a job is paused. `reports` are oldest first. */
export function PausedJobBanner({ reports }) {
  const { formatDayAndTime } = useFormatters();
  const report = reports.filter(({ statusTo, isApplied }) => isApplied && statusTo === 'paused').at(-1);
  if (!report) return null;
  return <Banner icon={Pause} title={report.note} message={formatDayAndTime(report.createdAt)} />;
}
