import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { SignaturePad } from './SignaturePad';

const mockInjectJavaScript = jest.fn();

// The library's own component runs; only the WebView below it is replaced.
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return <View testID="web-view" {...props} />;
  }
  return { WebView };
});

const STROKES = [{ points: [{ x: 1, y: 2 }] }];
const PNG_DATA_URL = 'data:image/png;base64,AAAA';

const sendMessage = (data) => fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent: { data } });
const listInjectedScripts = () => mockInjectJavaScript.mock.calls.map(([script]) => script);

beforeEach(() => mockInjectJavaScript.mockClear());

test('exports the PNG and the strokes at the end of a stroke', () => {
  const onChange = jest.fn();
  render(<SignaturePad strokes={[]} onChange={onChange} />);

  ['END', PNG_DATA_URL, JSON.stringify(STROKES)].forEach(sendMessage);

  expect(listInjectedScripts()).toEqual(['readSignature();true;', 'getData();true;']);
  expect(onChange.mock.calls).toEqual([[{ strokes: STROKES, pngDataUrl: PNG_DATA_URL }]]);
});

test('redraws the strokes when the WebView loads, without reporting a change', () => {
  const onChange = jest.fn();
  render(<SignaturePad strokes={STROKES} onChange={onChange} />);

  fireEvent(screen.getByTestId('web-view'), 'loadEnd');
  sendMessage(JSON.stringify(STROKES));

  expect(listInjectedScripts()).toEqual([`fromData(${JSON.stringify(STROKES)},false);true;`]);
  expect(onChange).not.toHaveBeenCalled();
});

test('a new stroke does not reload the WebView', () => {
  render(<SignaturePad strokes={[]} />);
  const { source } = screen.getByTestId('web-view').props;

  screen.rerender(<SignaturePad strokes={STROKES} />);

  expect(screen.getByTestId('web-view').props.source).toBe(source);
});

test('clear erases the canvas', () => {
  const ref = createRef();
  render(<SignaturePad ref={ref} strokes={STROKES} />);

  ref.current.clear();

  expect(listInjectedScripts()).toEqual(['clearSignature();true;']);
});
