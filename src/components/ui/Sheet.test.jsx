import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Keyboard, Modal, View } from 'react-native';

import { showErrorToast } from '@/utils/toast';

import { Sheet } from './Sheet';
import { ToastHost } from './ToastHost';

function SiblingSheets({ isFirstVisible }) {
  return (
    <>
      <Sheet isVisible={isFirstVisible} title="First" />
      <Sheet isVisible title="Second" />
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

test("Android's back button closes the sheet", () => {
  const onClose = jest.fn();
  render(<Sheet isVisible title="Reason" onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('opening a sheet closes the keyboard that would cover it', () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

  render(<Sheet isVisible title="Reason" />);

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

describe('after another sheet', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    [
      'a waiting sheet',
      <SiblingSheets key="list" isFirstVisible />,
      <SiblingSheets key="list" isFirstVisible={false} />,
    ],
    [
      'a replacing sheet',
      <Sheet key="first" isVisible title="First" />,
      <Sheet key="second" isVisible title="Second" />,
    ],
  ])('%s opens only once the dismissal has finished', async (_name, initialElement, nextElement) => {
    render(initialElement, { wrapper: View });
    expect(screen.queryByText('Second')).not.toBeOnTheScreen();

    await screen.rerenderAsync(nextElement);
    expect(screen.queryByText(/First|Second/)).not.toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});

describe('a child sheet', () => {
  function renderNestedSheets(onChildClose) {
    render(
      <Sheet isVisible title="Parent">
        <Sheet isVisible title="Child" onClose={onChildClose} />
      </Sheet>,
    );
  }

  test("shares its parent's modal", () => {
    renderNestedSheets();

    expect(screen.getByText('Child')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('hides its parent from screen readers', () => {
    renderNestedSheets();

    expect(screen.queryByText('Parent')).not.toBeOnTheScreen();
    expect(screen.getByText('Parent', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("takes Android's back button", () => {
    const onChildClose = jest.fn();
    renderNestedSheets(onChildClose);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onChildClose).toHaveBeenCalledTimes(1);
  });
});

describe('an error toast raised while a sheet is open', () => {
  function SheetWithToastHost({ isVisible }) {
    return (
      <View>
        <Sheet isVisible={isVisible} title="Reason" />
        <ToastHost />
      </View>
    );
  }

  beforeEach(() => {
    jest.useFakeTimers();
    render(<SheetWithToastHost isVisible />);
    act(() => showErrorToast('Save failed'));
  });
  afterEach(() => jest.useRealTimers());

  test("is shown inside the sheet's modal for 5 seconds", async () => {
    const modal = within(screen.UNSAFE_getByType(Modal));

    await act(() => jest.advanceTimersByTimeAsync(4999));
    expect(modal.getByText('Save failed')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(1));
    expect(modal.queryByText('Save failed')).not.toBeOnTheScreen();
  });

  test('stays visible after the sheet closes', async () => {
    await screen.rerenderAsync(<SheetWithToastHost isVisible={false} />);

    expect(screen.getByText('Save failed')).toBeOnTheScreen();
  });
});
