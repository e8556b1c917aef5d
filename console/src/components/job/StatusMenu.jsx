import { Check, ChevronDown, Undo2, X } from 'lucide-react';
import { useState } from 'react';

import { getMissingWork } from '@/domain/completion';
import { isActiveStatus } from '@/domain/jobStatus';
import { Banner, Button, ConfirmDialog, Menu } from '@console/components/ui';
import { useFieldDefinitions } from '@console/hooks/useFieldDefinitions';
import { useUpdateJob } from '@console/hooks/useJobMutations';

export const RETURN_ACTION = {
  status: 'assigned',
  label: 'Return to Assigned',
  icon: Undo2,
  isAvailable: (status) => status !== 'assigned',
  question: 'Return this job to Assigned?',
  consequence: 'The worker starts it again from Start travel. Everything recorded so far is kept.',
};

const STATUS_ACTIONS = [
  RETURN_ACTION,
  {
    status: 'completed',
    label: 'Mark completed',
    icon: Check,
    isAvailable: isActiveStatus,
    question: 'Mark this job completed?',
    consequence: 'It becomes read-only. The worker can still quote and invoice it.',
  },
  {
    status: 'cancelled',
    label: 'Cancel job',
    icon: X,
    isDestructive: true,
    isAvailable: isActiveStatus,
    question: 'Cancel this job?',
    consequence: 'It becomes read-only and can no longer be invoiced. You can return it to Assigned later.',
  },
];

/** The status changes that the office may make, each behind a confirmation. */
export function StatusMenu({ job }) {
  const [selectedAction, setSelectedAction] = useState(null);
  const items = STATUS_ACTIONS.filter(({ isAvailable }) => isAvailable(job.status)).map((action) => ({
    ...action,
    onSelect: () => setSelectedAction(action),
  }));

  return (
    <>
      <Menu
        label="Change status"
        items={items}
        renderTrigger={(triggerProps) => (
          <Button variant="surface" {...triggerProps}>
            Change status
            <ChevronDown size={16} />
          </Button>
        )}
      />
      {selectedAction && <StatusDialog job={job} action={selectedAction} onClose={() => setSelectedAction(null)} />}
    </>
  );
}

export function StatusDialog({ job, action, onClose }) {
  const updateJob = useUpdateJob();

  return (
    <ConfirmDialog
      title={action.question}
      confirmLabel={action.label}
      cancelLabel="Go back"
      isDestructive={action.isDestructive}
      isPending={updateJob.isPending}
      error={updateJob.error}
      onConfirm={() => updateJob.mutate({ jobId: job.id, changes: { status: action.status } }, { onSuccess: onClose })}
      onClose={onClose}
    >
      {action.consequence}
      {action.status === 'completed' && <MissingWorkBanner job={job} />}
    </ConfirmDialog>
  );
}

function MissingWorkBanner({ job }) {
  const { missingFields, isSignatureMissing } = getMissingWork(job, useFieldDefinitions().data ?? []);
  const missingLabels = [...missingFields.map(({ label }) => label), ...(isSignatureMissing ? ['Signature'] : [])];
  return missingLabels.length > 0 && <Banner className="mt-3">Still missing: {missingLabels.join(', ')}.</Banner>;
}
