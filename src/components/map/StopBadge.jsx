import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { STATUS_ICONS } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/hooks/useThemeColors';

/** A stop's number on its status colour. `extraCount` is how many more stops share its pin. */
export function StopBadge({ stop, extraCount = 0, size = 28 }) {
  const backgroundColor = useThemeColors().status[stop.job.status].marker;
  return (
    <View
      className="flex-row items-center justify-center rounded-full px-1.5"
      style={{ backgroundColor, minWidth: size, height: size }}
    >
      {stop.number === null ? (
        <Icon icon={STATUS_ICONS[stop.job.status]} color="onHeader" size={16} />
      ) : (
        <Text variant="supporting" weight="bold" color="onHeader" maxFontSizeMultiplier={1.2}>
          {stop.number}
        </Text>
      )}
      {extraCount > 0 && (
        <Text variant="label" color="onHeader" maxFontSizeMultiplier={1.2} className="pl-1">
          +{extraCount}
        </Text>
      )}
    </View>
  );
}
