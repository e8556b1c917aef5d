import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';

import { Banner } from '@/components/ui/Banner';
import { listInvoices } from '@/domain/documents/invoices';
import { useFormatters } from '@/hooks/useFormatters';

export function ClosedJobBanner({ job }) {
  const { formatDayAndTime } = useFormatters();
  if (job.status === 'cancelled') {
    return <Banner tone="danger" icon={CircleX} title="Cancelled by the office" message="This job is read-only." />;
  }
  const invoice = listInvoices(job).find(({ state }) => state === 'issued');
  const billingHint = invoice ? `It was invoiced as ${invoice.number}.` : 'You can still quote or invoice it.';
  return (
    <Banner
      tone="neutral"
      icon={CircleCheck}
      title={`Completed · ${formatDayAndTime(job.completedAt ?? job.updatedAt)}`}
      message={`This job is read-only.\n${billingHint}`}
    />
  );
}
