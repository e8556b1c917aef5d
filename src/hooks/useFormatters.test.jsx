import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useFormatters } from './useFormatters';
import { renderScreen } from '../../testing/render';

const START_TIME = new Date(2027, 2, 16, 14, 30);

const Subject = () => <Text>{useFormatters().formatDayAndTime(START_TIME)}</Text>;

async function returnToForeground({ appState }) {
  jest.setSystemTime(new Date(2027, 2, 16, 7));
  await act(async () => appState.setForeground(true));
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 15, 22), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('"Tomorrow" becomes "Today" when the app returns after midnight', async () => {
  const { adapters } = await renderScreen(Subject, { isOnline: false });
  expect(screen.getByText('Tomorrow, 2:30 PM')).toBeOnTheScreen();

  await returnToForeground(adapters);

  expect(screen.getByText('Today, 2:30 PM')).toBeOnTheScreen();
});

test('a change to the 24-hour clock applies when the app returns', async () => {
  const { adapters } = await renderScreen(Subject, { isOnline: false });
  jest.spyOn(adapters.locale, 'getLocale').mockReturnValue({ languageTag: 'en-US', uses24HourClock: true });

  await returnToForeground(adapters);

  expect(screen.getByText(/14:30/)).toBeOnTheScreen();
});
