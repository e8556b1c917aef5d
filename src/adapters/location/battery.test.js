import { getBatteryLevelAsync } from 'expo-battery';

import { battery } from './battery';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));

test.each([
  [0.759999, 76],
  [0, 0],
  [-1, null],
])('a battery level of %d is %s percent', async (level, expected) => {
  getBatteryLevelAsync.mockResolvedValue(level);

  expect(await battery.getLevelPct()).toBe(expected);
});
