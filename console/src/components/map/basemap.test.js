import { parseCredit } from './basemap';

test('a credit keeps the text and link of the archive’s attribution', () => {
  expect(parseCredit('<a href="https://example.org/terms">&copy; Example</a> Maps')).toEqual({
    text: '© Example Maps',
    url: 'https://example.org/terms',
  });
});

test('a credit has no link unless it is HTTPS', () => {
  expect(parseCredit('<a href="ftp://example.org">Example</a>')).toEqual({ text: 'Example', url: undefined });
});

test('an archive without attribution is credited to OpenStreetMap', () => {
  expect(parseCredit(undefined).text).toBe('© OpenStreetMap');
});
