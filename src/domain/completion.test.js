import { getMissingWork } from './completion';
import { buildFieldDefinition, buildFieldValue, buildJob, buildSignature } from '../../testing/factories';

const faultType = buildFieldDefinition({ key: 'fault_type', type: 'picklist', required: true });
const signatureRequired = buildFieldValue({ fieldKey: 'signature_required', value: 'true' });

test('an empty required field is missing', () => {
  expect(getMissingWork(buildJob(), [faultType])).toEqual({
    missingFields: [faultType],
    isSignatureMissing: false,
    missingCount: 1,
  });
});

test('a filled required field is not missing', () => {
  const job = buildJob({ fieldValues: [buildFieldValue({ fieldKey: 'fault_type', value: 'Leak' })] });

  expect(getMissingWork(job, [faultType]).missingCount).toBe(0);
});

test.each([{ required: false }, { isArchived: true }])('an empty field with %j is not missing', (overrides) => {
  expect(getMissingWork(buildJob(), [{ ...faultType, ...overrides }]).missingCount).toBe(0);
});

test('a signature is missing when signature_required is true', () => {
  const job = buildJob({ fieldValues: [signatureRequired] });

  expect(getMissingWork(job, [])).toMatchObject({ isSignatureMissing: true, missingCount: 1 });
});

test('a signature that is waiting to upload satisfies the requirement', () => {
  const job = buildJob({ fieldValues: [signatureRequired], signatures: [buildSignature({ remotePath: null })] });

  expect(getMissingWork(job, []).missingCount).toBe(0);
});
