import { useEffect, useRef } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';

import { Text } from './Text';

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

/** A sheet's backdrop and content, filling its modal. `isCovered` hides it from screen readers. */
export function SheetPanel({ title, subtitle, footer, isCovered = false, onClose, children }) {
  const insets = useSafeAreaInsets();
  const { dragGesture, slideStyle } = useSlideGesture(onClose);
  const scrollRef = useRef(null);
  const viewportHandlers = useFocusedInputScroll(scrollRef);
  return (
    <KeyboardAvoidingView
      aria-hidden={isCovered}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[StyleSheet.absoluteFill, { justifyContent: 'flex-end', paddingTop: insets.top + 24 }]}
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
              <Text role="heading" variant="heading" numberOfLines={3}>
                {title}
              </Text>
            </View>
          </GestureDetector>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerClassName="gap-4 px-5"
            {...viewportHandlers}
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
