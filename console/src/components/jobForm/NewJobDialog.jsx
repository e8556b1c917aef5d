import { useNavigate } from 'react-router';

import { SIGNATURE_REQUIRED_KEY } from '@/domain/fields';
import { FormDialog, showToast } from '@console/components/ui';
import { useCreateJob } from '@console/hooks/useJobMutations';
import { useOrganization } from '@console/hooks/useOrganization';

import { CustomerInputs } from './CustomerInputs';
import { FieldInputs } from './FieldInputs';
import { ScheduleInputs } from './ScheduleInputs';
import { useFieldInputs } from './useFieldInputs';
import { useJobForm } from './useJobForm';
import { useTownLookup } from './useTownLookup';

const DEFAULT_DURATION_MIN = 60;

/** @param {{defaults: {scheduledStart: number, assigneeId?: string}, onClose: () => void}} props */
export function NewJobDialog({ defaults, onClose }) {
  const navigate = useNavigate();
  const { signatureRequiredDefault } = useOrganization();
  const createJob = useCreateJob();
  const form = useJobForm({ durationMin: DEFAULT_DURATION_MIN, ...defaults }, createJob.error);
  const townLookup = useTownLookup(form);
  const fields = useFieldInputs({
    fieldValues: [{ fieldKey: SIGNATURE_REQUIRED_KEY, value: String(signatureRequiredDefault) }],
  });

  function announceJob(job) {
    showToast(`Created ${job.number} for ${job.customerName}.`, {
      action: { label: 'Open', onSelect: () => navigate(`/jobs/${job.id}`) },
    });
    onClose();
  }

  function submitJob() {
    if ([form.checkValidity(), fields.checkValidity()].includes(false)) return;
    const fieldValues = Object.entries(fields.editedValues).map(([fieldKey, value]) => ({ fieldKey, value }));
    createJob.mutate({ ...form.properties, ...townLookup.coordinates, fieldValues }, { onSuccess: announceJob });
  }

  return (
    <FormDialog
      title="New job"
      size="lg"
      submitLabel="Create job"
      isDirty={form.isDirty || fields.isDirty}
      isPending={createJob.isPending}
      error={createJob.error}
      onSubmit={submitJob}
      onClose={onClose}
    >
      <CustomerInputs form={form} townLookup={townLookup} />
      <ScheduleInputs form={form} />
      {fields.definitions.length > 0 && (
        <>
          <h3 className="section-label border-t border-divider pt-4">Fields (optional)</h3>
          <FieldInputs fields={fields} />
        </>
      )}
    </FormDialog>
  );
}
