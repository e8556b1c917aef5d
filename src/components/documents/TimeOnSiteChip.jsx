import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useAccount } from '@/contexts/SessionContext';
import { convertMinutesToHours } from '@/domain/documents/lineItems';
import { formatDecimal } from '@/domain/numbers';
import { calculateMinutesOnSite } from '@/domain/timeOnSite';

/** Offers the job's hours on site as a quantity, once there is at least a minute. */
export function TimeOnSiteChip({ reports, locale, onSelect }) {
  const { clock } = useAccount();
  const minutes = calculateMinutesOnSite(reports, clock.now());
  if (!minutes) return null;

  const hours = formatDecimal(convertMinutesToHours(minutes), locale.decimalSeparator);
  return (
    <View className="flex-row">
      <Chip label={`Use time on site: ${hours} h`} onPress={() => onSelect(hours)} />
    </View>
  );
}
