import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { CUSTOMER_LABELS, formatCustomerAddress } from '@/domain/documents/labels';

export function CustomerDetails({ kind, customer }) {
  return (
    <View accessible className="gap-0.5">
      <Text variant="supporting">{CUSTOMER_LABELS[kind]}</Text>
      <Text variant="subheading">{customer.name}</Text>
      <Text variant="supporting">{formatCustomerAddress(customer)}</Text>
    </View>
  );
}
