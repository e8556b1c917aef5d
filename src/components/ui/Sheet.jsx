import { createContext, useContext, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useModalQueue } from '@/hooks/useModalQueue';

import { Text } from './Text';

const IsInSheetContext = createContext(false);

// withTiming skips the animation when the system asks for reduced motion.
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;

/** Slides the panel in on mount, and lets a downward drag call `onClose`. */
function useSlideGesture(onClose) {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height / 2);
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_DISTANCE) onClose();
    });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { dragGesture, slideStyle };
}

function SheetPanel({ title, subtitle, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  const { dragGesture, slideStyle } = useSlideGesture(onClose);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
    >
      <Pressable role="button" aria-label="Dismiss" onPress={onClose} className="absolute inset-0 bg-black/60" />
      <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
        <View
          onAccessibilityEscape={onClose}
          className="shrink rounded-t-sheet bg-surface"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="px-5 pb-3 pt-2.5">
              <View className="mb-5 h-1 w-10 self-center rounded-full bg-outline/50" />
              <Text role="heading" variant="heading">
                {title}
              </Text>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerClassName="gap-4 px-5"
          >
            {subtitle ? <Text color="muted">{subtitle}</Text> : null}
            {children}
          </ScrollView>
          {footer && <View className="gap-2.5 px-5 pt-5">{footer}</View>}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A bottom sheet whose children scroll above a pinned `footer`. Children are mounted only while it is visible.
 * A sheet opens on top of another only as its child; otherwise it waits for the other to close. Closing is not
 * animated, because iOS cannot present the next modal until the last one is gone.
 */
export function Sheet({ isVisible, ...panelProps }) {
  const isInSheet = useContext(IsInSheetContext);
  const isFirstInQueue = useModalQueue(isVisible && !isInSheet);
  if (!isVisible || !(isInSheet || isFirstInQueue)) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <IsInSheetContext value={true}>
          <SheetPanel {...panelProps} />
        </IsInSheetContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
