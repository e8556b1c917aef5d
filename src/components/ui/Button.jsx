import { ActivityIndicator, Pressable } from 'react-native';

import { useExclusivePress } from '@/hooks/useExclusivePress';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-secondary', color: 'primary' },
  surface: { className: 'bg-surface', color: 'primary' },
  danger: { className: 'bg-danger', color: 'onPrimary' },
  plain: { className: '', color: 'primary' },
  plainDanger: { className: '', color: 'danger' },
};

const SIZES = {
  large: { className: 'min-h-14 px-5', textVariant: 'body', iconSize: 20 },
  medium: { className: 'min-h-12 px-3', textVariant: 'body', iconSize: 18 },
  small: { className: 'min-h-12 px-4', textVariant: 'supporting', iconSize: 18 },
};

/** If `onPress` returns a promise, further presses are ignored until it settles. */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled = false,
  isLoading = false,
  onPress,
  className = '',
  ...pressableProps
}) {
  const colors = useThemeColors();
  const { handlePress, isPending } = useExclusivePress(onPress);
  const { color, className: variantClass } = VARIANTS[variant];
  const { textVariant, iconSize, className: sizeClass } = SIZES[size];
  const stateClass = isDisabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      aria-busy={isLoading || isPending}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      className={`flex-row items-center justify-center gap-2 rounded-sheet py-2 active:opacity-70 ${sizeClass} ${variantClass} ${stateClass} ${className}`}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} color={color} size={iconSize} />}
      <Text
        variant={textVariant}
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={1.6}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
