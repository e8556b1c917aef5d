import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves room for the error line below the input.
const INPUT_MARGIN = 40;

/**
 * Scrolls the focused input into view once the keyboard has shrunk the ScrollView in `scrollRef`; iOS does not do
 * that for a multiline input. Spread the result onto the ScrollView.
 */
export function useFocusedInputScroll(scrollRef) {
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function revealInput(left, top, width, height) {
      const viewport = viewportRef.current;
      const requiredOffset = Math.min(top, top + height + INPUT_MARGIN - viewport.height);
      if (requiredOffset > viewport.offset) scrollRef.current?.scrollTo({ y: requiredOffset });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const content = scrollRef.current?.getInnerViewRef();
      if (content) TextInput.State.currentlyFocusedInput()?.measureLayout(content, revealInput);
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height),
  };
}
