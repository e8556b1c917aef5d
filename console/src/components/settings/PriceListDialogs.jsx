import { parseDescription, parseTaxRate, parseUnitPrice } from '@/domain/documents/lineItems';
import { formatMoneyInput } from '@/domain/money';
import { formatDecimal } from '@/domain/numbers';
import { isBlank } from '@/domain/text';
import { apiClient } from '@console/api/client';
import { queryKeys } from '@console/api/queryKeys';
import { ConfirmDialog, FormDialog, TextInput } from '@console/components/ui';
import { useApiMutation } from '@console/hooks/useApiMutation';
import { useForm } from '@console/hooks/useForm';
import { useFormatters } from '@console/hooks/useFormatters';
import { useMoneyLocale } from '@console/hooks/useMoneyLocale';

export const PRICE_LIST_PATH = '/dispatch/price-list-items';

const createItemValues = (item, { currency, decimalSeparator }) => ({
  description: item?.description ?? '',
  unitPriceCents: item ? formatMoneyInput(item.unitPriceCents, currency, decimalSeparator) : '',
  taxRatePct: formatDecimal(item?.taxRatePct ?? '', decimalSeparator),
});

function parseItemValues(values, moneyLocale) {
  const description = parseDescription(values.description);
  const unitPrice = parseUnitPrice(values.unitPriceCents, moneyLocale);
  const taxRate = isBlank(values.taxRatePct) ? { value: null } : parseTaxRate(values.taxRatePct, moneyLocale);
  return {
    body: { description: description.value, unitPriceCents: unitPrice.value, taxRatePct: taxRate.value },
    errors: { description: description.error, unitPriceCents: unitPrice.error, taxRatePct: taxRate.error },
  };
}

/** Edits `item`, or creates one if it is undefined. */
export function PriceListItemDialog({ item, onClose }) {
  const moneyLocale = useMoneyLocale();
  const { formatMoney } = useFormatters();
  const form = useForm({
    savedValues: createItemValues(item, moneyLocale),
    parseValues: (values) => parseItemValues(values, moneyLocale),
    mutation: useApiMutation({
      mutationFn: ({ body }) =>
        item ? apiClient.patch(`${PRICE_LIST_PATH}/${item.id}`, body) : apiClient.post(PRICE_LIST_PATH, body),
      invalidatedKey: queryKeys.priceListItems,
      onSuccess: onClose,
    }),
  });
  const { unitPriceCents } = form.body;
  const { currency } = moneyLocale;

  return (
    <FormDialog title={item ? 'Edit item' : 'Add an item'} submitLabel="Save" onClose={onClose} {...form.formProps}>
      <TextInput label="Description" autoComplete="off" {...form.getInputProps('description')} />
      <div className="grid gap-4 sm:grid-cols-2">
        <TextInput
          label={`Unit price (${currency})`}
          inputMode="decimal"
          hint={unitPriceCents === undefined ? 'Before tax.' : `${formatMoney(unitPriceCents, currency)} before tax.`}
          {...form.getInputProps('unitPriceCents')}
        />
        <TextInput
          label="Tax rate (%)"
          inputMode="decimal"
          hint="Leave empty for your default rate."
          {...form.getInputProps('taxRatePct')}
        />
      </div>
    </FormDialog>
  );
}

export function DeleteItemDialog({ item, onClose }) {
  const mutation = useApiMutation({
    mutationFn: () => apiClient.delete(`${PRICE_LIST_PATH}/${item.id}`),
    invalidatedKey: queryKeys.priceListItems,
    onSuccess: onClose,
  });

  return (
    <ConfirmDialog
      title="Delete this item?"
      confirmLabel="Delete"
      isDestructive
      isPending={mutation.isPending}
      error={mutation.error}
      onConfirm={mutation.mutate}
      onClose={onClose}
    >
      “{item.description}” leaves the price list. Quotes and invoices that have it do not change.
    </ConfirmDialog>
  );
}
