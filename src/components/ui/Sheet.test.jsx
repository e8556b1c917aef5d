import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { Sheet } from './Sheet';

function SiblingSheets({ isFirstVisible }) {
  return (
    <>
      <Sheet isVisible={isFirstVisible} title="First" />
      <Sheet isVisible title="Second" />
    </>
  );
}

test("Android's back button closes the sheet", () => {
  const onClose = jest.fn();
  render(<Sheet isVisible title="Reason" onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet waits for an open sibling to close', () => {
  render(<SiblingSheets isFirstVisible />);
  expect(screen.queryByText('Second')).not.toBeOnTheScreen();

  screen.rerender(<SiblingSheets isFirstVisible={false} />);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a child sheet opens on top of its parent', () => {
  render(
    <Sheet isVisible title="Parent">
      <Sheet isVisible title="Child" />
    </Sheet>,
  );
  expect(screen.getByText('Child')).toBeOnTheScreen();
});
