import {
  filterOptions,
  formatFieldInput,
  formatFieldValue,
  isFieldFilled,
  listRecordedFields,
  listWorkerFields,
  parseFieldEdits,
  parseFieldInput,
} from './fields';
import { buildFieldDefinition, buildFieldValue, buildJob } from '../../testing/factories';

const defineField = (type, overrides) => buildFieldDefinition({ key: type, type, maxLength: null, ...overrides });

describe('isFieldFilled', () => {
  test.each([
    ['number', '0', true],
    ['text', '  \n', false],
    ['text', null, false],
    ['checkbox', 'false', false],
    ['checkbox', 'true', true],
  ])('a %s field with %j: %s', (type, value, expected) => {
    expect(isFieldFilled(defineField(type), value)).toBe(expected);
  });
});

describe('parseFieldInput', () => {
  test.each([
    ['text', '  RH-4471 ', '.', 'RH-4471'],
    ['text', 'a\0b', '.', 'ab'],
    ['number', '62,5', '.', '62.5'],
    ['number', '1,250', '.', '1250'],
    ['number', '1,250', ',', '1.25'],
    ['number', '-4', '.', '-4'],
    ['date', '2028-02-29', '.', '2028-02-29'],
    ['picklist', 'A removed option', '.', 'A removed option'],
  ])('parses the %s input %j with separator %j as %j', (type, input, decimalSeparator, expected) => {
    expect(parseFieldInput(defineField(type), input, decimalSeparator)).toEqual({ value: expected });
  });

  test.each([
    ['number', '12 psi'],
    ['number', '1e5'],
    ['date', '2027-02-29'],
    ['date', '2027-03-15T00:00:00Z'],
    ['text', 'x'.repeat(5001)],
  ])('refuses an invalid %s input (case %#)', (type, input) => {
    expect(parseFieldInput(defineField(type), input)).toEqual({ error: expect.any(String) });
  });

  test('accepts a blank required field as null', () => {
    expect(parseFieldInput(defineField('text', { required: true }), '  ')).toEqual({ value: null });
  });

  test('counts maxLength in code points', () => {
    const definition = defineField('text', { maxLength: 2 });

    expect(parseFieldInput(definition, '🔧🔧')).toEqual({ value: '🔧🔧' });
    expect(parseFieldInput(definition, '🔧🔧🔧').error).toContain('at most 2');
  });
});

test('parseFieldEdits returns only the edited fields', () => {
  const definitions = [defineField('text'), defineField('number'), defineField('date')];

  expect(parseFieldEdits(definitions, { text: 'ok', number: 'abc' }, '.')).toEqual({
    values: { text: 'ok' },
    errors: { number: 'Enter a number, such as 12.5.' },
  });
});

test('a stored number round-trips through its input in a comma locale', () => {
  const input = formatFieldInput(defineField('number'), '1.125', ',');

  expect(parseFieldInput(defineField('number'), input, ',')).toEqual({ value: '1.125' });
});

test.each([
  ['checkbox', 'true', 'Yes'],
  ['checkbox', 'false', 'No'],
  ['number', '62.5', '62,5'],
  ['date', '2027-03-15', 'formatted 2027-03-15'],
  ['date', 'next spring', 'next spring'],
])('formatFieldValue shows the %s value %j as %j', (type, value, expected) => {
  const formats = { decimalSeparator: ',', formatDate: (date) => `formatted ${date}` };

  expect(formatFieldValue(defineField(type), value, formats)).toBe(expected);
});

describe('field lists', () => {
  const definitions = [
    defineField('text', { key: 'second', position: 2 }),
    defineField('text', { key: 'first', position: 1 }),
    defineField('text', { key: 'archived', position: 3, isArchived: true }),
    defineField('checkbox', { key: 'signature_required', position: 0 }),
  ];

  test('the form has neither archived fields nor signature_required, and is sorted by position', () => {
    expect(listWorkerFields(definitions).map(({ key }) => key)).toEqual(['first', 'second']);
  });

  test('the recorded values include those of archived fields', () => {
    const fieldValues = ['archived', 'signature_required'].map((fieldKey) =>
      buildFieldValue({ fieldKey, value: 'true' }),
    );

    const recordedFields = listRecordedFields(buildJob({ fieldValues }), definitions);

    expect(recordedFields.map(({ definition }) => definition.key)).toEqual(['archived']);
  });
});

test('filterOptions matches every word, ignoring order, case and accents', () => {
  expect(filterOptions(['Détecteur de fumée', 'Détecteur de gaz'], 'FUMEE detect')).toEqual(['Détecteur de fumée']);
});
