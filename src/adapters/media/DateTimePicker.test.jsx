import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  const NativePicker = (props) => <View testID="native-picker" {...props} />;
  return { __esModule: true, default: NativePicker, DateTimePickerAndroid: { open: jest.fn() } };
});

const INITIAL_DATE = new Date(2027, 0, 12, 9, 0);
const SELECTED_DAY = new Date(2027, 2, 15, 9, 0);
const SELECTED_TIME = new Date(2027, 2, 15, 16, 30);

function renderPicker(platform, mode) {
  jest.replaceProperty(Platform, 'OS', platform);
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <DateTimePicker mode={mode} value={INITIAL_DATE} {...callbacks}>
      <Text>Done</Text>
    </DateTimePicker>,
  );
  return callbacks;
}

/** Answers the next Android dialog with `date`, or dismisses it if `date` is null. */
function answerNextDialog(date) {
  DateTimePickerAndroid.open.mockImplementationOnce(({ onValueChange, onDismiss }) =>
    date ? onValueChange({}, date) : onDismiss(),
  );
}

beforeEach(() => DateTimePickerAndroid.open.mockReset());

test('Android asks for the date and then for the time on that date', async () => {
  [SELECTED_DAY, SELECTED_TIME].forEach(answerNextDialog);

  const { onChange, onClose } = renderPicker('android', 'datetime');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(DateTimePickerAndroid.open.mock.calls.map(([{ mode, value }]) => [mode, value])).toEqual([
    ['date', INITIAL_DATE],
    ['time', SELECTED_DAY],
  ]);
  expect(onChange.mock.calls).toEqual([[SELECTED_TIME]]);
});

test('dismissing the Android time dialog changes nothing', async () => {
  [SELECTED_DAY, null].forEach(answerNextDialog);

  const { onChange, onClose } = renderPicker('android', 'datetime');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onChange).not.toHaveBeenCalled();
});

test('iOS reports a change and stays open above its closing button', () => {
  const { onChange, onClose } = renderPicker('ios', 'date');

  fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, SELECTED_DAY);

  expect(onChange).toHaveBeenCalledWith(SELECTED_DAY);
  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByText('Done')).toBeOnTheScreen();
});
