import { countCodePoints, createSearchPredicate, getLengthError, trimToNull } from './text';

test('counts an emoji as one code point', () => {
  expect(countCodePoints('a🔧')).toBe(2);
});

test('accepts a text at the limit', () => {
  expect(getLengthError('🔧'.repeat(1000), 1000)).toBeNull();
});

test('names the limit and the excess of a long text', () => {
  expect(getLengthError('a'.repeat(1002), 1000)).toBe('Use at most 1,000 characters (2 too many).');
});

test.each([
  ['  ', null],
  [null, null],
  [' tap ', 'tap'],
])('trimToNull(%j) is %j', (text, expected) => {
  expect(trimToNull(text)).toBe(expected);
});

test('a search ignores case, accents, apostrophes and word order', () => {
  const isMatch = createSearchPredicate('cafe OBRIENS');
  expect(['O’Brien’s Café', 'O’Brien’s Bar'].filter(isMatch)).toEqual(['O’Brien’s Café']);
});
