import { FormDialog } from '@console/components/ui';
import { useSetFieldValues } from '@console/hooks/useJobMutations';

import { FieldInputs } from './FieldInputs';
import { useFieldInputs } from './useFieldInputs';

export function EditFieldsDialog({ job, onClose }) {
  const fields = useFieldInputs(job);
  const setFieldValues = useSetFieldValues(job.id);

  return (
    <FormDialog
      title="Edit fields"
      submitLabel="Save"
      isDirty={fields.isDirty}
      isPending={setFieldValues.isPending}
      error={setFieldValues.error}
      onSubmit={() => fields.checkValidity() && setFieldValues.mutate(fields.editedValues, { onSuccess: onClose })}
      onClose={onClose}
    >
      <FieldInputs fields={fields} />
    </FormDialog>
  );
}
