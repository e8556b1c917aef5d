import { createFormatters } from '@console/utils/formatters';

import { describeRejectedChange } from './describeRejectedChange';

const context = {
  definitions: [{ key: 'is_tested', label: 'Pressure tested', type: 'checkbox' }],
  formatters: createFormatters({ locale: 'en-US', timeZone: 'UTC' }),
};

const lineItem = { description: 'Labor', quantity: '2', unitPriceCents: 4500, taxRatePct: '10' };

test.each([
  ['fieldValue', 'update', { fieldKey: 'is_tested', value: 'true' }, 'Field value', [['Pressure tested', 'Yes']]],
  ['fieldValue', 'update', { fieldKey: 'unknown', value: null }, 'Field value', [['unknown', '(empty)']]],
  [
    'job',
    'update',
    { changes: { address: { oldValue: '1 A St', newValue: '2 B St' } } },
    'Job details',
    [['Address', '2 B St']],
  ],
  ['job', 'create', { customerName: 'Nora', town: null }, 'New job', [['Customer', 'Nora']]],
  [
    'progressReport',
    'create',
    { statusFrom: 'on_site', statusTo: 'completed', note: 'Done' },
    'Status change',
    [
      ['Status', 'On site → Completed'],
      ['Note', 'Done'],
    ],
  ],
  [
    'document',
    'update',
    { kind: 'invoice', currency: 'USD', lineItems: [lineItem] },
    'Invoice draft',
    [
      ['Labor', '2 × $45.00, 10% tax'],
      ['Total', '$99.00'],
    ],
  ],
  ['photo', 'update', { caption: 'Old valve' }, 'Photo caption', [['Caption', 'Old valve']]],
  ['signature', 'create', { signerName: 'Sam Lee' }, 'Signature', [['Signed by', 'Sam Lee']]],
])('shows the content of a %s %s', (entity, op, payload, title, details) => {
  expect(describeRejectedChange({ entity, op, payload }, context)).toEqual({ title, details });
});

test('shows a malformed payload as it was sent', () => {
  const change = { entity: 'document', op: 'create', payload: { lineItems: { count: 2 } } };

  expect(describeRejectedChange(change, context)).toEqual({ title: 'Change', details: [['lineItems', '{"count":2}']] });
});
