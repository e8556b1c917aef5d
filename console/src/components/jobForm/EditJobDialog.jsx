import { FormDialog, showToast } from '@console/components/ui';
import { useUpdateJob } from '@console/hooks/useJobMutations';

import { CustomerInputs } from './CustomerInputs';
import { ScheduleInputs } from './ScheduleInputs';
import { useJobForm } from './useJobForm';
import { useTownLookup } from './useTownLookup';

/** Edits a job. With `isScheduleOnly` it offers only the worker and the time. */
export function EditJobDialog({ job, isScheduleOnly, onClose }) {
  const updateJob = useUpdateJob();
  const form = useJobForm(job, updateJob.error);
  const townLookup = useTownLookup(form);

  function announceSave() {
    showToast(`Saved ${job.number}.`);
    onClose();
  }

  function submitChanges() {
    if (!form.checkValidity(Object.keys(form.editedProperties))) return;
    if (!form.isDirty) return onClose();
    const changes = { ...form.editedProperties, ...('postcode' in form.editedProperties && townLookup.coordinates) };
    updateJob.mutate({ jobId: job.id, changes }, { onSuccess: announceSave });
  }

  return (
    <FormDialog
      title={isScheduleOnly ? `Assign or move ${job.customerName}` : `Edit ${job.number}`}
      size="lg"
      submitLabel="Save"
      isDirty={form.isDirty}
      isPending={updateJob.isPending}
      error={updateJob.error}
      onSubmit={submitChanges}
      onClose={onClose}
    >
      {!isScheduleOnly && <CustomerInputs form={form} townLookup={townLookup} />}
      <ScheduleInputs form={form} job={job} />
    </FormDialog>
  );
}
