import { createFieldKey, createFieldValues, parseFieldValues } from './fieldDefinitionForm';

const parseValues = (overrides) => parseFieldValues({ ...createFieldValues(), label: 'Serial', ...overrides });

test.each([
  ['Meter reading (m³)', 'meter_reading_m'],
  ['Zählerstand', 'zahlerstand'],
  ['2nd visit?', 'nd_visit'],
  ['型番', 'field'],
  ['Signature required', 'signature_required_2'],
])('the label %s gets the key %s', (label, expectedKey) => {
  expect(createFieldKey(label, ['signature_required'])).toBe(expectedKey);
});

test('the key of a long label fits the API limit', () => {
  expect(createFieldKey('word '.repeat(100), []).length).toBeLessThanOrEqual(64);
});

test('a pick list needs a choice', () => {
  expect(parseValues({ type: 'picklist', options: ' \n' }).errors.options).toBe('Enter at least one choice.');
});

test.each(['0', '1.5', '5001', 'ten'])('the character limit %s is refused', (maxLength) => {
  expect(parseValues({ maxLength }).errors.maxLength).toMatch('whole number');
});

test('inputs of another type are not sent', () => {
  expect(parseValues({ type: 'number', options: 'Gas', maxLength: '20' }).body).toEqual({
    label: 'Serial',
    required: false,
  });
});
