import { STATUS_LABELS } from '@/domain/jobStatus';
import { joinDetails } from '@/utils/wording';
import { TimeAgo } from '@console/components/ui';
import { useWorkerLocation } from '@console/hooks/useWorkerLocation';

/** What a worker is doing and the age of their position, such as "On site · 1 min ago". */
export function WorkerStatus({ worker, jobStatus }) {
  const { location } = useWorkerLocation(worker);
  const statusLabel = STATUS_LABELS[jobStatus];

  if (!worker.isActive) return 'Deactivated';
  if (!worker.sharingLocation) return joinDetails(statusLabel, 'Off shift');
  return (
    <>
      {statusLabel ?? 'On shift'} · {location ? <TimeAgo instant={location.recordedAt} /> : 'no position'}
    </>
  );
}
