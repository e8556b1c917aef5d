import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenStatusBar } from './ScreenStatusBar';
import { Text } from './Text';

/** The dark header of a tab. `accessory` sits beside the title, and children below it. */
export function TabHeader({ title, subtitle, accessory, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="gap-3 bg-header px-4 pb-3" style={{ paddingTop: insets.top + 12 }}>
      <ScreenStatusBar style="light" />
      <View className="min-h-12 flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="title" color="onHeader">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="supporting" color="headerMuted" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {accessory}
      </View>
      {children}
    </View>
  );
}
