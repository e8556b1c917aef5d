import { useCallback, useState } from 'react';

import { getFieldErrors } from '@console/api/errors';
import { useOrganization } from '@console/hooks/useOrganization';

import { createFormValues, getEditedProperties, getFormErrors, parseFormValues } from './jobFormValues';

/** Holds the state of a form that starts from `job`. Errors show from the first call of `checkValidity`. */
export function useJobForm(job, requestError) {
  const { timeZone } = useOrganization();
  const [initialValues] = useState(() => createFormValues(job, timeZone));
  const [values, setValues] = useState(initialValues);
  const [isValidated, setIsValidated] = useState(false);

  const formErrors = getFormErrors(values, timeZone);
  const errors = { ...getFieldErrors(requestError), ...(isValidated && formErrors) };
  const editedProperties = getEditedProperties(values, initialValues, timeZone);
  const mergeValues = useCallback((getChanges) => setValues((current) => ({ ...current, ...getChanges(current) })), []);

  return {
    values,
    initialValues,
    errors,
    editedProperties,
    properties: parseFormValues(values, timeZone),
    isDirty: Object.keys(editedProperties).length > 0,
    mergeValues,
    getControlProps: (key) => ({
      value: values[key],
      error: errors[key],
      onValueChange: (value) => mergeValues(() => ({ [key]: value })),
    }),
    /** Returns whether the properties in `keys`, by default all of them, are valid. */
    checkValidity(keys = Object.keys(formErrors)) {
      setIsValidated(true);
      return keys.every((key) => !formErrors[key]);
    },
  };
}
