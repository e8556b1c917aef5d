import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { describeCalculation } from '@/domain/documents/lineItems';
import { calculateLineTotals } from '@/domain/documents/totals';

// An amount that does not fit beside the description moves under it, so its digits never break across lines.
const ROW_CLASSES = 'flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 border-b border-divider py-3';

/** One line, with a rule under it. It is a button only with `onPress(lineItem)`, whose identity must be stable. */
export const LineItemRow = memo(function LineItemRow({ lineItem, locale, onPress }) {
  const content = (
    <>
      <View className="shrink grow basis-36">
        <Text weight="medium">{lineItem.description}</Text>
        <Text variant="supporting">{describeCalculation(lineItem, locale)}</Text>
      </View>
      <Text weight="semibold">{locale.formatAmount(calculateLineTotals(lineItem).amount)}</Text>
    </>
  );

  if (!onPress) {
    return (
      <View accessible className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      accessibilityHint="Edits this item"
      onPress={() => onPress(lineItem)}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
});
