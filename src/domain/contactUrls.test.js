import { createDirectionsUrl, createEmailUrl, getDialableNumber } from './contactUrls';

test.each([
  ['(310) 555-0142', '3105550142'],
  ['+1 310.555.0142', '+13105550142'],
  ['310-555-0142 ext. 12', '3105550142'],
  ['Maria: 310 555 0142', '3105550142'],
  ['Maria (reception) 310 555 0142', '3105550142'],
  ['310 555 0142 / 310 555 0177', '3105550142'],
  ['ask at reception', ''],
  [null, ''],
])('the dialable number of %p is %p', (phoneText, expectedNumber) => {
  expect(getDialableNumber(phoneText)).toBe(expectedNumber);
});

test.each([
  ['ios', 'maps://?daddr='],
  ['android', 'geo:0,0?q='],
])('directions open the maps app of %s with the escaped street address', (platform, expectedPrefix) => {
  const url = createDirectionsUrl(
    { address: '4 Oak & Elm #2', town: null, postcode: '90210', lat: 34, lng: -118 },
    platform,
  );
  expect(url).toBe(`${expectedPrefix}4%20Oak%20%26%20Elm%20%232%2C%2090210`);
});

test('an email address cannot add fields to the mail URL', () => {
  expect(createEmailUrl({ contactEmail: 'sam@example.com?cc=x' })).toBe('mailto:sam@example.com%3Fcc%3Dx');
});
