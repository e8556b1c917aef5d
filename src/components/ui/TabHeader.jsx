import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompact } from '@/hooks/useIsCompact';

import { ScreenStatusBar } from './ScreenStatusBar';
import { Text } from './Text';

/** The dark header of a tab. `accessory` sits beside the title, and children below it. */
export function TabHeader({ title, subtitle, accessory, children }) {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const subtitleText = subtitle ? (
    <Text variant="supporting" color="headerMuted" maxFontSizeMultiplier={1.4}>
      {subtitle}
    </Text>
  ) : null;

  return (
    <View className="gap-3 bg-header px-4 pb-3" style={{ paddingTop: insets.top + 12 }}>
      <ScreenStatusBar style="light" />
      <View>
        <View className="min-h-12 flex-row items-center gap-2">
          <View className={isCompact ? 'grow' : 'flex-1'}>
            <Text role="heading" variant="title" color="onHeader">
              {title}
            </Text>
            {!isCompact && subtitleText}
          </View>
          {accessory}
        </View>
        {isCompact && subtitleText}
      </View>
      {children}
    </View>
  );
}
