import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/wording';

import { StopBadge } from './StopBadge';

/** Chooses among the jobs that share one pin. */
export function PinJobsSheet({ pin, onOpen, onClose }) {
  const { formatDayAndTime } = useFormatters();

  function openJob(jobId) {
    onClose();
    onOpen(jobId);
  }

  return (
    <Sheet isVisible title={`${pin.stops.length} jobs in this area`} onClose={onClose}>
      <RowGroup isCard={false}>
        {pin.stops.map((stop) => (
          <ListRow
            key={stop.job.id}
            title={stop.job.customerName}
            subtitle={joinDetails(formatDayAndTime(stop.job.scheduledStart), stop.job.address)}
            trailing={<StopBadge stop={stop} />}
            onPress={() => openJob(stop.job.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
