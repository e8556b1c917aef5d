import { useMemo } from 'react';

import { useAdapters } from '@/contexts/ServicesContext';
import { formatMoney } from '@/domain/money';

/** Returns the phone's number format for `currency`, and `formatAmount(minorUnits)`. The result's identity is stable. */
export function useMoneyLocale(currency) {
  const { languageTag, decimalSeparator } = useAdapters().locale.getLocale();
  return useMemo(
    () => ({
      currency,
      languageTag,
      decimalSeparator,
      formatAmount: (minorUnits) => formatMoney(minorUnits, currency, languageTag),
    }),
    [currency, languageTag, decimalSeparator],
  );
}
