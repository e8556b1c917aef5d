import { useState } from 'react';

import { getFieldErrors } from '@console/api/errors';

/**
 * Holds the state of a form that `mutation` saves. Only edits are stored, so an untouched input follows `savedValues`.
 *
 * @param {object} options
 * @param {(values: object) => {body: object, errors: Record<string, string | null | undefined>}} options.parseValues
 */
export function useForm({ savedValues, parseValues, mutation }) {
  const [edits, setEdits] = useState({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const values = { ...savedValues, ...edits };
  const changedNames = Object.keys(edits).filter((name) => edits[name] !== savedValues[name]);
  const { body, errors } = parseValues(values);
  const serverErrors = getFieldErrors(mutation.error);

  function setValue(name, value) {
    setEdits((previousEdits) => ({ ...previousEdits, [name]: value }));
    if (mutation.isError) mutation.reset();
  }

  function resetForm() {
    setEdits({});
    setHasSubmitted(false);
  }

  // An edit that was made while the request was in flight stays.
  function clearSubmittedEdits() {
    setEdits((latestEdits) =>
      Object.fromEntries(Object.entries(latestEdits).filter(([name, value]) => value !== values[name])),
    );
    setHasSubmitted(false);
  }

  function submitForm() {
    setHasSubmitted(true);
    if (!Object.values(errors).some(Boolean))
      mutation.mutate({ body, changedNames }, { onSuccess: clearSubmittedEdits });
  }

  return {
    values,
    body,
    resetForm,
    getInputProps: (name) => ({
      value: values[name],
      error: (hasSubmitted && errors[name]) || serverErrors[name],
      onValueChange: (value) => setValue(name, value),
    }),
    getCheckboxProps: (name) => ({ checked: values[name], onValueChange: (value) => setValue(name, value) }),
    /** The props of FormDialog. `error` is null if an input shows it. */
    formProps: {
      isDirty: changedNames.length > 0,
      isPending: mutation.isPending,
      error: Object.keys(serverErrors).some((name) => name in values) ? null : mutation.error,
      onSubmit: submitForm,
    },
  };
}
