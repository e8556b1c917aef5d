import { screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, ScrollView, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Footer } from './Footer';
import { FormHeader } from './FormHeader';
import { FormScreen } from './FormScreen';
import { findContainer, fireLayout, SCREEN_FRAME, showKeyboard } from '../../../testing/keyboard';
import { renderScreen } from '../../../testing/render';

const Subject = () => <FormScreen title="Form" footer={<Button label="Save" />} />;

test('the header and the footer clear the safe areas', async () => {
  await renderScreen(() => (
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
      <Subject />
    </SafeAreaInsetsContext>
  ));

  expect(findContainer(FormHeader)).toHaveStyle({ paddingTop: 59 });
  expect(findContainer(Footer)).toHaveStyle({ paddingBottom: 46 });
});

test('the footer moves above the keyboard', async () => {
  await renderScreen(Subject);
  const container = findContainer(KeyboardAvoidingView);
  await fireLayout(container, SCREEN_FRAME);

  await showKeyboard();

  expect(container).toHaveStyle({ paddingBottom: 300 });
  expect(container).toContainElement(screen.getByRole('button', { name: 'Save' }));
});

test('an input that the keyboard covers is scrolled into view', async () => {
  await renderScreen(Subject);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.instance.getInnerViewRef.mockReturnValue({});
  const input = { measureLayout: (content, onMeasured) => onMeasured(0, 500, 358, 128) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  await fireLayout(scrollView, { ...SCREEN_FRAME, height: 360 });

  await showKeyboard();

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 308 });
});
