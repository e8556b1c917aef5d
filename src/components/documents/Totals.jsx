import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

function AmountRow({ label, amount, isTotal = false }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${amount}`}
      className="flex-row flex-wrap items-baseline justify-between gap-x-3"
    >
      <Text variant={isTotal ? 'subheading' : 'supporting'} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <Text variant={isTotal ? 'heading' : 'supporting'} maxFontSizeMultiplier={1.4} className="grow text-right">
        {amount}
      </Text>
    </View>
  );
}

export function Totals({ totals, locale }) {
  return (
    <View className="gap-1">
      <AmountRow label="Subtotal" amount={locale.formatAmount(totals.subtotal)} />
      <AmountRow label="Tax" amount={locale.formatAmount(totals.tax)} />
      <AmountRow label="Total" amount={locale.formatAmount(totals.total)} isTotal />
    </View>
  );
}
