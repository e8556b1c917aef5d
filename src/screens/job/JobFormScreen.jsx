import { useState } from 'react';

import { JobGuard } from '@/components/job/JobGuard';
import { JobForm } from '@/components/jobForm/JobForm';
import { createFollowUpFormValues, toFormValues, toJobDetails } from '@/domain/jobForm';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useGoBack } from '@/hooks/useGoBack';
import { useJobActions } from '@/hooks/useJobActions';
import { showSuccessToast } from '@/utils/toast';

const EDIT_TITLE = 'Edit details';
const FOLLOW_UP_TITLE = 'Follow-up job';

function EditJobForm({ job, onClose }) {
  const { updateJobDetails } = useJobActions();
  const initialValues = toFormValues(job);
  const draft = useFormDraft({ key: `jobDetails:${job.id}`, jobId: job.id, initialValues });

  async function saveDetails(details) {
    await updateJobDetails(job.id, details, toJobDetails(initialValues));
    await draft.finish();
    onClose();
  }

  return (
    <JobForm
      title={EDIT_TITLE}
      saveLabel="Save changes"
      draft={draft}
      initialValues={initialValues}
      onSave={saveDetails}
    />
  );
}

function FollowUpForm({ job, onClose }) {
  const { createJob } = useJobActions();
  const [initialValues] = useState(() => createFollowUpFormValues(job, new Date()));
  const draft = useFormDraft({ key: `followUp:${job.id}`, jobId: job.id, initialValues });

  async function saveJob(details) {
    await createJob(details);
    await draft.finish();
    showSuccessToast('Follow-up added to your list');
    onClose();
  }

  return <JobForm title={FOLLOW_UP_TITLE} draft={draft} initialValues={initialValues} onSave={saveJob} />;
}

/** Edits the active job `jobId`, or raises a new job from `followUpOfJobId`, whatever its status. */
export function JobFormScreen({ route }) {
  const goBack = useGoBack();
  const { jobId, followUpOfJobId } = route.params;
  if (followUpOfJobId) {
    return (
      <JobGuard
        jobId={followUpOfJobId}
        title={FOLLOW_UP_TITLE}
        isStatusAllowed={() => true}
        retainedMessage="You can still save this follow-up."
      >
        {(job) => <FollowUpForm job={job} onClose={goBack} />}
      </JobGuard>
    );
  }
  return (
    <JobGuard jobId={jobId} title={EDIT_TITLE}>
      {(job) => <EditJobForm job={job} onClose={goBack} />}
    </JobGuard>
  );
}
