import { describeNotice } from './wording';
import { buildFieldDefinition, buildFieldValue, buildJob } from '../../../testing/factories';

const payload = { fieldKey: 'serial_number', value: 'A-1', updatedAt: '2027-01-12T10:00:00Z' };
const notice = { kind: 'entry_rejected', details: { reason: 'stale_value', entry: { entity: 'fieldValue', payload } } };

test.each([
  ['no value', []],
  ['an older value', [buildFieldValue({ value: 'Old', updatedAt: '2027-01-12T09:00:00Z' })]],
])('a lost field edit names no winning value while the phone has %s', (_, fieldValues) => {
  const current = { job: buildJob({ fieldValues }), fieldDefinitions: [buildFieldDefinition()] };

  expect(describeNotice(notice, current).message).toMatch(/Yours was “A-1”\.$/);
});
