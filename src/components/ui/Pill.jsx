import { View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import { Text } from './Text';

/** A small label in the colors of the job status named by `tone`. */
export function Pill({ label, icon: LucideIcon, tone = 'assigned' }) {
  const { text, fill } = useThemeColors().status[tone];
  return (
    <View className="flex-row items-center gap-1 rounded-full px-2.5 py-1" style={{ backgroundColor: fill }}>
      {LucideIcon && <LucideIcon aria-hidden color={text} size={13} strokeWidth={2.4} />}
      <Text variant="label" weight="bold" maxFontSizeMultiplier={1.6} style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}
