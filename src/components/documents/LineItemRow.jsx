import { memo } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { describeCalculation } from '@/domain/documents/lineItems';
import { calculateLineTotals } from '@/domain/documents/totals';

/** One line, with a rule under it. It is a button only with `onPress(lineItem)`, whose identity must be stable. */
export const LineItemRow = memo(function LineItemRow({ lineItem, locale, onPress }) {
  return (
    <View className="border-b border-divider">
      <ListRow
        title={lineItem.description}
        subtitle={describeCalculation(lineItem, locale)}
        trailing={
          <Text weight="semibold" className="max-w-[50%] text-right">
            {locale.formatAmount(calculateLineTotals(lineItem).amount)}
          </Text>
        }
        accessibilityHint={onPress ? 'Edits this item' : undefined}
        onPress={onPress && (() => onPress(lineItem))}
      />
    </View>
  );
});
