import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from './Text';

const THUMB_TRAVEL = 18;

const VARIANTS = {
  surface: { className: 'justify-between', color: 'primary', textVariant: 'body', maxScale: 2 },
  header: {
    className: 'shrink rounded-full bg-header-control pl-4 pr-2.5',
    color: 'onHeader',
    textVariant: 'supporting',
    maxScale: 1.2,
  },
};

/** A switch whose label is part of its touch target. */
export function Toggle({ label, isOn, variant = 'surface', isDisabled = false, onChange }) {
  const { className, color, textVariant, maxScale } = VARIANTS[variant];
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={`min-h-12 flex-row items-center gap-2.5 active:opacity-70 ${className}`}
    >
      <Text variant={textVariant} weight="semibold" color={color} maxFontSizeMultiplier={maxScale} className="shrink">
        {label}
      </Text>
      <View className={`h-7 w-[46px] items-start rounded-full p-[3px] ${isOn ? 'bg-switch-on' : 'bg-outline'}`}>
        <Animated.View style={thumbStyle}>
          <View className="h-[22px] w-[22px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
