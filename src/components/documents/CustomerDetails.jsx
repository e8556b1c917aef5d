import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatAddress } from '@/domain/address';
import { CUSTOMER_LABELS } from '@/domain/documents/labels';

export function CustomerDetails({ kind, customer }) {
  return (
    <View accessible className="gap-0.5">
      <Text variant="supporting">{CUSTOMER_LABELS[kind]}</Text>
      <Text variant="subheading">{customer.name}</Text>
      <Text variant="supporting">{formatAddress(customer)}</Text>
    </View>
  );
}
