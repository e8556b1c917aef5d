import { getFieldValue, isFieldFilled, listWorkerFields, SIGNATURE_REQUIRED_KEY } from './fields';

export const isSignatureRequired = (job) => getFieldValue(job, SIGNATURE_REQUIRED_KEY) === 'true';

/**
 * Returns what blocks the completion of `job`: the definitions of its empty required fields, and whether a required
 * signature is absent. A signature that has not been uploaded yet counts as present.
 */
export function getMissingWork(job, definitions) {
  const missingFields = listWorkerFields(definitions).filter(
    (definition) => definition.required && !isFieldFilled(definition, getFieldValue(job, definition.key)),
  );
  const isSignatureMissing = isSignatureRequired(job) && job.signatures.length === 0;
  return { missingFields, isSignatureMissing, missingCount: missingFields.length + Number(isSignatureMissing) };
}
