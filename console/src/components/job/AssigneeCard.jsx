import { CheckCheck, Clock, UserRoundPlus } from 'lucide-react';

import { isActiveStatus } from '@/domain/jobStatus';
import { Avatar, Banner, Button, Card, TimeAgo } from '@console/components/ui';
import { useWorkers } from '@console/hooks/useWorkers';

/** The job's worker, and whether the office's latest change has reached their phone. */
export function AssigneeCard({ job, onAssign }) {
  const worker = useWorkers().data?.find(({ id }) => id === job.assigneeId);
  const isActive = isActiveStatus(job.status);

  if (job.assigneeId === null) {
    return (
      <Card title="Worker">
        <p className="text-muted">Nobody is assigned to this job.</p>
        {isActive && (
          <Button icon={UserRoundPlus} className="mt-3" onClick={onAssign}>
            Assign
          </Button>
        )}
      </Card>
    );
  }

  const reassignButton = (
    <Button variant="secondary" size="sm" onClick={onAssign}>
      Reassign or move
    </Button>
  );
  return (
    <Card title="Worker" actions={isActive && reassignButton}>
      <div className="mb-4 flex items-center gap-3">
        <Avatar name={job.assigneeName} />
        <div className="min-w-0">
          <p className="break-words text-base font-semibold leading-5">{job.assigneeName}</p>
          {worker && <p className="text-muted">{describeSync(worker)}</p>}
        </div>
      </div>
      {job.isOnPhone ? (
        <Banner tone="success" icon={CheckCheck}>
          <strong>On the phone.</strong> The latest change has arrived.
        </Banner>
      ) : (
        <Banner icon={Clock}>
          <strong>Not on the phone yet.</strong> The latest change arrives with the next sync. Call if it’s urgent.
        </Banner>
      )}
    </Card>
  );
}

function describeSync({ isActive, lastSyncAt }) {
  if (!isActive) return 'Deactivated';
  if (lastSyncAt === null) return 'Has never synced';
  return (
    <>
      Last synced <TimeAgo instant={lastSyncAt} />
    </>
  );
}
