import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/**
 * Fills its parent. A pinch or a double tap zooms its children, and a drag pans them.
 * While they are not zoomed, a horizontal swipe calls `onSwipe` with 1 (to the left) or -1.
 */
export function ZoomableView({ onSwipe, children }) {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  // Keeps the zoomed content over the whole view.
  function panBy(changeX, changeY) {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    const [maxX, maxY] = [size.get().width * overflowRatio, size.get().height * overflowRatio];
    offsetX.set(clamp(offsetX.get() + changeX, -maxX, maxX));
    offsetY.set(clamp(offsetY.get() + changeY, -maxY, maxY));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    panBy(0, 0);
  });
  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => panBy(changeX, changeY))
    .onEnd(({ translationX }, isSuccess) => {
      const isSwipe = isSuccess && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() === 1 ? DOUBLE_TAP_SCALE : 1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
      >
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
