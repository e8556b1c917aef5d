import { formatDocumentNumber } from './numbering';

it.each([
  ['invoice', 12, 'I-7K2-0012'],
  ['quote', 1, 'Q-7K2-0001'],
  ['invoice', 12345, 'I-7K2-12345'],
])('formats %s %d as %s', (kind, sequence, expected) => {
  expect(formatDocumentNumber(kind, '7K2', sequence)).toBe(expected);
});
