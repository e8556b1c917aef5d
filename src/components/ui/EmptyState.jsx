import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** Fills a screen that has nothing to list. Its children are the actions. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <View className="grow items-center justify-center px-8 py-10">
      <View className="mb-5 h-[88px] w-[88px] items-center justify-center rounded-full bg-surface">
        <Icon icon={icon} size={36} strokeWidth={1.75} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="mt-2 text-center">
          {message}
        </Text>
      ) : null}
      {children && <View className="mt-6 gap-2.5">{children}</View>}
    </View>
  );
}
