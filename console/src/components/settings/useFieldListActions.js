import { apiClient } from '@console/api/client';
import { queryKeys } from '@console/api/queryKeys';
import { showErrorToast, showToast } from '@console/components/ui';
import { useApiMutation } from '@console/hooks/useApiMutation';

async function saveChanges(changes) {
  for (const { id, ...body } of changes) await apiClient.patch(`/dispatch/field-definitions/${id}`, body);
}

/** Archives, restores and reorders fields. `activeFields` is in form order. */
export function useFieldListActions(activeFields) {
  const { mutate } = useApiMutation({
    mutationFn: saveChanges,
    invalidatedKey: queryKeys.fieldDefinitions,
    onError: showErrorToast,
  });

  function setArchived({ id, label }, isArchived) {
    const message = isArchived ? `${label} archived. Its recorded values are kept.` : `${label} restored.`;
    mutate([{ id, isArchived }], { onSuccess: () => showToast(message) });
  }

  // Renumbers instead of swapping, since a restored field can have the position of another.
  function moveField(field, offset) {
    const reorderedFields = activeFields.filter(({ id }) => id !== field.id);
    reorderedFields.splice(activeFields.indexOf(field) + offset, 0, field);
    mutate(reorderedFields.flatMap(({ id, position }, index) => (position === index ? [] : { id, position: index })));
  }

  return { setArchived, moveField };
}
