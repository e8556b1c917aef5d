import { View } from 'react-native';

import { Text } from './Text';

const TEXT_CLASSES = 'shrink uppercase tracking-wider';

/** Heads a section. `detail` is a second label at the end of the line. */
export function SectionLabel({ color = 'muted', detail, detailColor = 'muted', children }) {
  return (
    <View className="flex-row items-end justify-between gap-3 px-1 pb-2">
      <Text role="heading" variant="label" color={color} className={TEXT_CLASSES}>
        {children}
      </Text>
      {detail ? (
        <Text variant="label" color={detailColor} className={`${TEXT_CLASSES} text-right`}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
