import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

export const SCREEN_FRAME = { x: 0, y: 0, width: 390, height: 844 };
export const KEYBOARD_HEIGHT = 300;

const KEYBOARD_EVENT = { endCoordinates: { screenY: SCREEN_FRAME.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT } };

/** Returns the outermost native view of `component`. */
export const findContainer = (component) => screen.UNSAFE_getByType(component).findAllByType('View')[0];

export const fireLayout = (element, layout) =>
  act(async () => fireEvent(element, 'layout', { persist() {}, nativeEvent: { layout } }));

/** Sends the events that the platform sends when its keyboard opens. */
export const showKeyboard = () =>
  act(async () => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit('keyboardWillShow', KEYBOARD_EVENT);
    DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT);
  });
