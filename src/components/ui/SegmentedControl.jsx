import { Pressable, View } from 'react-native';

import { Text } from './Text';

/** Chooses one of `options`, each `{ value, label }`. `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, isDisabled = false, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-sheet bg-track">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            className="min-h-[52px] flex-1 p-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-3xl p-1 ${isSelected ? 'bg-thumb' : 'bg-track'}`}
            >
              <Text
                variant="supporting"
                weight="semibold"
                color={isSelected ? 'primary' : 'muted'}
                maxFontSizeMultiplier={1.5}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
