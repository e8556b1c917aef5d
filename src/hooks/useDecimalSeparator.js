import { useAdapters } from '@/contexts/ServicesContext';

export function useDecimalSeparator() {
  return useAdapters().locale.getLocale().decimalSeparator;
}
