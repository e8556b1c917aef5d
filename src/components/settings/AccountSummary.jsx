import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useSession } from '@/contexts/SessionContext';
import { useOrganizationData } from '@/hooks/useOrganizationData';
import { getInitials, joinDetails } from '@/utils/wording';

export function AccountSummary() {
  const { worker } = useSession();
  const { organization } = useOrganizationData();
  return (
    <View accessible className="flex-row items-center gap-3 pb-1">
      <View aria-hidden className="h-12 w-12 items-center justify-center rounded-full bg-header-control">
        <Text weight="bold" color="onHeader" maxFontSizeMultiplier={1.2}>
          {getInitials(worker.displayName)}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="subheading" color="onHeader" numberOfLines={1}>
          {worker.displayName}
        </Text>
        <Text variant="supporting" color="headerMuted" numberOfLines={2}>
          {joinDetails(worker.username, organization?.name)}
        </Text>
      </View>
    </View>
  );
}
