import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { logger } from '@/utils/logger';

import { Button } from './Button';
import { ToastHost } from './ToastHost';

test('a second press is ignored until the first has settled', async () => {
  let resolveSave;
  const save = jest.fn(() => new Promise((resolve) => (resolveSave = resolve)));
  render(<Button label="Save" onPress={save} />);

  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));
  expect(save).toHaveBeenCalledTimes(1);

  await act(async () => resolveSave());
  fireEvent.press(screen.getByRole('button'));
  expect(save).toHaveBeenCalledTimes(2);
});

test('a rejection that the handler does not catch is shown', async () => {
  jest.spyOn(logger, 'error').mockImplementation(() => {});
  render(
    <>
      <Button label="Save" onPress={() => Promise.reject(new Error('disk full'))} />
      <ToastHost />
    </>,
  );

  fireEvent.press(screen.getByRole('button'));

  expect(await screen.findByText('That didn’t work. Try again.')).toBeOnTheScreen();
});
