import { Pressable, View } from 'react-native';

import { Text } from './Text';

const VARIANTS = {
  surface: {
    selected: { className: 'bg-primary', color: 'onPrimary' },
    unselected: { className: 'bg-track', color: 'primary' },
  },
  header: {
    selected: { className: 'bg-on-header', color: 'header' },
    unselected: { className: 'bg-header-control', color: 'onHeader' },
  },
};

/** A radio option when `isSelected` is given, otherwise a button. The touch target extends past the 40 dp pill. */
export function Chip({ label, isSelected, variant = 'surface', onPress }) {
  const { className, color } = VARIANTS[variant][isSelected ? 'selected' : 'unselected'];
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className="max-w-full py-1 active:opacity-70"
    >
      <View className={`min-h-10 min-w-12 items-center justify-center rounded-sheet px-4 py-1 ${className}`}>
        <Text variant="supporting" weight="semibold" color={color} maxFontSizeMultiplier={1.6}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
