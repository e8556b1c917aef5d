import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { KIND_LABELS } from '@/domain/documents/labels';
import { describeCalculation, upsertLineItem } from '@/domain/documents/lineItems';
import { calculateLineTotals, calculateTotals } from '@/domain/documents/totals';

function PreviewRow({ label, amount, ...textProps }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="supporting" maxFontSizeMultiplier={1.4} {...textProps}>
        {label}
      </Text>
      <Text variant="supporting" maxFontSizeMultiplier={1.4} className="grow text-right" {...textProps}>
        {amount}
      </Text>
    </View>
  );
}

/** Shows how the typed numbers of `lineItem` were parsed, and the document's total with that line. */
export function LinePreview({ kind, lineItem, lineItems, locale }) {
  const hasAmount = [lineItem.quantity, lineItem.unitPriceCents, lineItem.taxRatePct].every(
    (value) => value !== undefined,
  );
  const { total } = calculateTotals(hasAmount ? upsertLineItem(lineItems, lineItem) : lineItems);
  return (
    <View accessible className="gap-0.5 rounded-input bg-secondary px-3.5 py-2.5">
      {hasAmount ? (
        <PreviewRow
          label={describeCalculation(lineItem, locale)}
          amount={locale.formatAmount(calculateLineTotals(lineItem).amount)}
          color="primary"
          weight="semibold"
        />
      ) : (
        <PreviewRow label="This item" amount="–" color="primary" weight="semibold" />
      )}
      <PreviewRow label={`${KIND_LABELS[kind]} total with tax`} amount={locale.formatAmount(total)} />
    </View>
  );
}
