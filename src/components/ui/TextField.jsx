import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import { LabeledControl } from './LabeledControl';
import { Text } from './Text';

function getBorderClass(hasError, isFocused) {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-primary' : 'border-outline';
}

/**
 * A labeled text input. `trailing` is an element inside the border, and `counter` is text such as "9 / 20".
 * The remaining props, including `ref`, go to the TextInput.
 */
export function TextField({
  label,
  isRequired,
  error,
  hint,
  counter,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = getBorderClass(Boolean(error), isFocused);
  // The thicker focused border takes its extra width from the padding, so the text does not move.
  const widthClass = isFocused ? 'border-2' : 'border p-px';

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <LabeledControl
      label={label}
      isRequired={isRequired}
      error={error}
      hint={hint}
      accessory={counter ? <Text variant="supporting">{counter}</Text> : null}
      className={className}
    >
      <View className={`flex-row items-center rounded-input bg-surface ${widthClass} ${borderClass}`}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? (isRequired ? 'Required' : undefined)}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          className={`min-w-0 flex-1 px-3.5 py-3.5 text-[16px] text-primary web:outline-none ${inputProps.multiline ? 'max-h-56 min-h-32' : 'min-h-[52px]'}`}
          {...inputProps}
        />
        {trailing && <View className="min-w-12 items-center justify-center pr-0.5">{trailing}</View>}
      </View>
    </LabeledControl>
  );
}
