import { useState } from 'react';

import {
  formatFieldInput,
  getFieldValue,
  listWorkerFields,
  parseFieldEdits,
  SIGNATURE_REQUIRED_KEY,
} from '@/domain/fields';
import { useFieldDefinitions } from '@console/hooks/useFieldDefinitions';
import { useFormatters } from '@console/hooks/useFormatters';

/** Holds edits of the custom fields of `job`: the worker's fields, and whether a signature is required. */
export function useFieldInputs(job) {
  const { decimalSeparator } = useFormatters();
  const allDefinitions = useFieldDefinitions().data ?? [];
  const [inputsByKey, setInputsByKey] = useState({});
  const [isValidated, setIsValidated] = useState(false);

  const definitions = [
    ...allDefinitions.filter(({ key }) => key === SIGNATURE_REQUIRED_KEY),
    ...listWorkerFields(allDefinitions),
  ];
  const { values, errors } = parseFieldEdits(definitions, inputsByKey, decimalSeparator);
  const getOwnValue = (object, key) => (Object.hasOwn(object, key) ? object[key] : undefined);

  return {
    definitions,
    editedValues: values,
    isDirty: Object.keys(inputsByKey).length > 0,
    getControlProps: (definition) => ({
      value:
        getOwnValue(inputsByKey, definition.key) ??
        formatFieldInput(definition, getFieldValue(job, definition.key), decimalSeparator),
      error: isValidated ? getOwnValue(errors, definition.key) : undefined,
      onValueChange: (input) => setInputsByKey((current) => ({ ...current, [definition.key]: input })),
    }),
    checkValidity() {
      setIsValidated(true);
      return Object.keys(errors).length === 0;
    },
  };
}
