import { formatAddress } from './address';

test.each([
  ['Beverly Hills', '90210', '4 Oak St, Beverly Hills 90210'],
  [null, '90210', '4 Oak St, 90210'],
  [null, null, '4 Oak St'],
])('an address in %p with the postcode %p reads "%s"', (town, postcode, expectedText) => {
  expect(formatAddress({ address: '4 Oak St', town, postcode })).toBe(expectedText);
});
