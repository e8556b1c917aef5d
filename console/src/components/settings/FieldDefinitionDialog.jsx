import { apiClient } from '@console/api/client';
import { queryKeys } from '@console/api/queryKeys';
import { Checkbox, FormDialog, Select, showToast, TextInput } from '@console/components/ui';
import { useApiMutation } from '@console/hooks/useApiMutation';
import { useForm } from '@console/hooks/useForm';

import { createFieldKey, createFieldValues, FIELD_TYPE_LABELS, parseFieldValues } from './fieldDefinitionForm';

const TYPE_OPTIONS = Object.entries(FIELD_TYPE_LABELS).map(([value, label]) => ({ value, label }));

function useFieldDefinitionForm({ definition, usedKeys, onClose }) {
  function parseValues(values) {
    const { body, errors } = parseFieldValues(values);
    const identity = definition ? {} : { key: createFieldKey(values.label, usedKeys), type: values.type };
    return { body: { ...body, ...identity }, errors };
  }

  const mutation = useApiMutation({
    mutationFn: ({ body }) =>
      definition
        ? apiClient.patch(`/dispatch/field-definitions/${definition.id}`, body)
        : apiClient.post('/dispatch/field-definitions', body),
    invalidatedKey: queryKeys.fieldDefinitions,
    onSuccess: ({ label }) => {
      showToast(`${label} saved.`);
      onClose();
    },
  });
  return useForm({ savedValues: createFieldValues(definition), parseValues, mutation });
}

/** Edits `definition`, or creates a field if it is undefined. */
export function FieldDefinitionDialog({ definition, usedKeys, onClose }) {
  const form = useFieldDefinitionForm({ definition, usedKeys, onClose });
  const { type } = form.values;

  return (
    <FormDialog
      title={definition ? 'Edit field' : 'Add a field'}
      submitLabel="Save"
      onClose={onClose}
      {...form.formProps}
    >
      <TextInput label="Label" autoComplete="off" {...form.getInputProps('label')} />
      <Select
        label="Type"
        options={TYPE_OPTIONS}
        disabled={Boolean(definition)}
        hint="The type is fixed once the field is saved, so recorded values keep their meaning."
        {...form.getInputProps('type')}
      />
      {type === 'picklist' && (
        <TextInput
          label="Choices"
          rows={5}
          hint="One per line. A job keeps a choice that you remove later."
          {...form.getInputProps('options')}
        />
      )}
      {type === 'text' && (
        <TextInput label="Character limit (optional)" inputMode="numeric" {...form.getInputProps('maxLength')} />
      )}
      <Checkbox
        label="Required"
        hint={`A worker must ${type === 'checkbox' ? 'tick it' : 'fill it in'} before completing a job.`}
        {...form.getCheckboxProps('required')}
      />
    </FormDialog>
  );
}
