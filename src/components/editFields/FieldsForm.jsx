import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { formatFieldInput, getFieldValue, listWorkerFields, parseFieldEdits } from '@/domain/fields';
import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useGoBack } from '@/hooks/useGoBack';
import { useJobActions } from '@/hooks/useJobActions';
import { useOrganizationData } from '@/hooks/useOrganizationData';
import { getSaveErrorMessage } from '@/services/sync/actionError';

import { FieldControl } from './FieldControl';
import { PhotosField } from './PhotosField';

const SCROLL_MARGIN = 16;

/** Records each field's offset, and scrolls to the field with `focusFieldKey` once it is laid out. */
function useFieldScrolling(focusFieldKey) {
  const scrollRef = useRef(null);
  const offsetsRef = useRef(new Map());

  function scrollToField(key) {
    scrollRef.current?.scrollTo({ y: Math.max(0, (offsetsRef.current.get(key) ?? 0) - SCROLL_MARGIN) });
  }

  function recordOffset(key, offset) {
    const isFirstLayout = !offsetsRef.current.has(key);
    offsetsRef.current.set(key, offset);
    if (isFirstLayout && key === focusFieldKey) scrollToField(key);
  }

  return { scrollRef, scrollToField, recordOffset };
}

/** `focusFieldKey` is set when a blocked completion opened the form. */
export function FieldsForm({ title, job, focusFieldKey }) {
  const goBack = useGoBack();
  const { setFieldValues } = useJobActions();
  const decimalSeparator = useDecimalSeparator();
  const { fieldDefinitions, isLoading } = useOrganizationData();
  const { scrollRef, scrollToField, recordOffset } = useFieldScrolling(focusFieldKey);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState(null);

  const definitions = listWorkerFields(fieldDefinitions);
  const getStoredInput = (definition) =>
    formatFieldInput(definition, getFieldValue(job, definition.key), decimalSeparator);
  const initialValues = Object.fromEntries(
    definitions.map((definition) => [definition.key, getStoredInput(definition)]),
  );
  const draft = useFormDraft({ key: `fields:${job.id}`, jobId: job.id, initialValues });

  async function saveFields() {
    setHasSubmitted(true);
    const { values, errors } = parseFieldEdits(definitions, draft.changedValues, decimalSeparator);
    const [firstInvalidKey] = Object.keys(errors);
    if (firstInvalidKey) return scrollToField(firstInvalidKey);
    try {
      await setFieldValues(job.id, values);
    } catch (error) {
      return setSaveError(getSaveErrorMessage(error));
    }
    await draft.finish();
    goBack();
  }

  const footer = (
    <>
      <ErrorLine message={saveError} />
      <Button label="Save" isDisabled={isLoading} onPress={saveFields} />
    </>
  );
  return (
    <FormScreen title={title} draft={draft} scrollRef={scrollRef} footer={footer}>
      {definitions.map((definition) => (
        <View key={definition.key} onLayout={({ nativeEvent }) => recordOffset(definition.key, nativeEvent.layout.y)}>
          <FieldControl
            definition={definition}
            input={draft.values[definition.key]}
            isEdited={Object.hasOwn(draft.changedValues, definition.key)}
            hasSubmitted={hasSubmitted}
            isCompleting={focusFieldKey !== undefined}
            autoFocus={definition.key === focusFieldKey}
            onChange={(input) => draft.setValue(definition.key, input)}
          />
        </View>
      ))}
      {definitions.length === 0 && !isLoading && (
        <Text color="muted">Your office hasn’t set up any job fields. You can still add photos.</Text>
      )}
      <PhotosField job={job} />
    </FormScreen>
  );
}
