import { useFormatters } from './useFormatters';
import { useOrganization } from './useOrganization';

/** Returns the MoneyLocale that the line item rules in `@/domain/documents/lineItems` take. */
export function useMoneyLocale() {
  const { locale, decimalSeparator } = useFormatters();
  return { currency: useOrganization().currency, languageTag: locale, decimalSeparator };
}
