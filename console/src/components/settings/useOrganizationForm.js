import { parseTaxRate } from '@/domain/documents/lineItems';
import { LIMITS } from '@/domain/limits';
import { formatDecimal } from '@/domain/numbers';
import { getLengthError } from '@/domain/text';
import { apiClient } from '@console/api/client';
import { queryKeys } from '@console/api/queryKeys';
import { showToast } from '@console/components/ui';
import { useApiMutation } from '@console/hooks/useApiMutation';
import { useForm } from '@console/hooks/useForm';
import { useMoneyLocale } from '@console/hooks/useMoneyLocale';
import { useOrganization } from '@console/hooks/useOrganization';
import { getRequiredTextError } from '@console/utils/inputErrors';

function parseOrganization(values, moneyLocale) {
  const taxRate = parseTaxRate(values.defaultTaxRatePct, moneyLocale);
  return {
    body: { ...values, defaultTaxRatePct: taxRate.value },
    errors: {
      name: getRequiredTextError(values.name, 'Enter your company’s name.'),
      address: getLengthError(values.address, LIMITS.shortTextLength),
      phone: getLengthError(values.phone, LIMITS.shortTextLength),
      taxId: getLengthError(values.taxId, LIMITS.shortTextLength),
      defaultTaxRatePct: taxRate.error,
      paymentTerms: getLengthError(values.paymentTerms, LIMITS.longTextLength),
      footer: getLengthError(values.footer, LIMITS.longTextLength),
    },
  };
}

/** Sends only the changed settings, so a colleague's concurrent change to another one is kept. */
function saveChanges({ body, changedNames }) {
  return apiClient.patch('/dispatch/organization', Object.fromEntries(changedNames.map((name) => [name, body[name]])));
}

export function useOrganizationForm() {
  const organization = useOrganization();
  const moneyLocale = useMoneyLocale();

  return useForm({
    savedValues: {
      ...organization,
      defaultTaxRatePct: formatDecimal(organization.defaultTaxRatePct, moneyLocale.decimalSeparator),
    },
    parseValues: (values) => parseOrganization(values, moneyLocale),
    mutation: useApiMutation({
      mutationFn: saveChanges,
      invalidatedKey: queryKeys.organization,
      onSuccess: () => showToast('Settings saved.'),
    }),
  });
}
