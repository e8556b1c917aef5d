import { useState } from 'react';
import { Keyboard } from 'react-native';

import { DateInput } from '@/components/pickers/DateInput';
import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { validateJobDetails } from '@/domain/jobDetails';
import { toJobDetails } from '@/domain/jobForm';
import { getSaveErrorMessage } from '@/services/sync/actionError';

import { DurationField } from './DurationField';
import { PostcodeFields } from './PostcodeFields';

// The input that the return key moves to.
const NEXT_INPUT_NAMES = { customerName: 'contactPhone', contactPhone: 'postcode', postcode: 'town', town: 'address' };

/**
 * The form for a job's details. `draft` is useFormDraft over `initialValues`, and `onSave` receives valid JobDetails.
 * The remaining props go to FormScreen.
 */
export function JobForm({ draft, initialValues, saveLabel = 'Save job', onSave, ...screenProps }) {
  const [inputsByName] = useState(() => new Map());
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [saveError, setSaveError] = useState(null);
  const details = toJobDetails(draft.values);
  const errors = hasTriedToSave ? validateJobDetails(details) : {};

  const focusInput = (name) => inputsByName.get(name)?.focus();
  const getInputRef = (name) => (input) => {
    inputsByName.set(name, input);
  };

  const getFieldProps = (name) => ({
    ref: getInputRef(name),
    value: draft.values[name],
    error: errors[name],
    // The details are the customer's, so the worker's own must not be suggested.
    autoComplete: 'off',
    onChangeText: (text) => draft.setValue(name, text),
    ...(name in NEXT_INPUT_NAMES && {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => focusInput(NEXT_INPUT_NAMES[name]),
    }),
  });

  async function save() {
    const [firstInvalidName] = Object.keys(validateJobDetails(details));
    setHasTriedToSave(firstInvalidName !== undefined);
    setSaveError(null);
    if (firstInvalidName) return focusInput(firstInvalidName);
    Keyboard.dismiss();
    await onSave(details).catch((error) => setSaveError(getSaveErrorMessage(error)));
  }

  const footer = (
    <>
      <ErrorLine message={saveError} />
      <Button label={saveLabel} onPress={save} />
    </>
  );

  return (
    <FormScreen draft={draft} footer={footer} {...screenProps}>
      <TextField
        {...getFieldProps('customerName')}
        label="Customer name"
        isRequired
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField {...getFieldProps('contactPhone')} label="Contact phone" inputMode="tel" />
      <PostcodeFields draft={draft} initialValues={initialValues} getFieldProps={getFieldProps} />
      <TextField
        {...getFieldProps('address')}
        label="Street address"
        isRequired
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DateInput
        label="Start"
        mode="datetime"
        value={new Date(draft.values.scheduledStart)}
        onChange={(date) => draft.setValue('scheduledStart', date.toISOString())}
      />
      <DurationField ref={getInputRef('durationMin')} draft={draft} error={errors.durationMin} />
      <TextField {...getFieldProps('description')} label="Description" placeholder="What needs doing?" multiline />
      <TextField
        {...getFieldProps('contactEmail')}
        label="Contact email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
