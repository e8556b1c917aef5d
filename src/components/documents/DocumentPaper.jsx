import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { KIND_LABELS } from '@/domain/documents/labels';
import { useFormatters } from '@/hooks/useFormatters';
import { useMoneyLocale } from '@/hooks/useMoneyLocale';

import { CustomerDetails } from './CustomerDetails';
import { LineItemRow } from './LineItemRow';
import { Totals } from './Totals';

function Letterhead({ issuer }) {
  const details = [issuer.address, issuer.phone, issuer.taxId && `Tax ID ${issuer.taxId}`].filter(Boolean);
  return (
    <View accessible className="gap-1 bg-header p-5">
      <Text variant="heading" color="onHeader">
        {issuer.name}
      </Text>
      {details.length > 0 && (
        <Text variant="supporting" color="headerMuted">
          {details.join('\n')}
        </Text>
      )}
    </View>
  );
}

function LabeledValue({ label, value }) {
  return (
    <View accessible className="gap-0.5">
      <Text variant="supporting">{label}</Text>
      <Text weight="semibold">{value}</Text>
    </View>
  );
}

/** The document as the customer reads it. */
export function DocumentPaper({ document, issuer, customer }) {
  const { formatDate } = useFormatters();
  const locale = useMoneyLocale(document.currency);
  const paymentTerms = document.kind === 'invoice' ? issuer.paymentTerms : '';
  return (
    <View className="overflow-hidden rounded-card border border-divider bg-surface">
      <Letterhead issuer={issuer} />
      <View className="gap-5 p-5">
        {document.number && (
          <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-3">
            <LabeledValue label={`${KIND_LABELS[document.kind]} number`} value={document.number} />
            <LabeledValue label="Date" value={formatDate(document.issuedAt)} />
          </View>
        )}
        <CustomerDetails kind={document.kind} customer={customer} />
        <View className="border-t border-divider">
          {document.lineItems.map((lineItem) => (
            <LineItemRow key={lineItem.id} lineItem={lineItem} locale={locale} />
          ))}
        </View>
        <Totals totals={document} locale={locale} />
        {paymentTerms ? (
          <View accessible className="gap-0.5 rounded-input bg-secondary p-3.5">
            <Text variant="supporting">Payment terms</Text>
            <Text>{paymentTerms}</Text>
          </View>
        ) : null}
        {issuer.footer ? (
          <Text variant="supporting" className="text-center">
            {issuer.footer}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
