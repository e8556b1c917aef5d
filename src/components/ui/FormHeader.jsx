import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/hooks/useGoBack';

import { IconButton } from './IconButton';
import { ScreenStatusBar } from './ScreenStatusBar';
import { Text } from './Text';

export function FormHeader({ title, accessory }) {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();

  return (
    <View className="border-b border-divider bg-surface" style={{ paddingTop: insets.top }}>
      <ScreenStatusBar />
      <View className="min-h-[60px] flex-row items-center gap-1 pl-1.5 pr-4">
        <IconButton icon={X} label="Close" variant="plain" onPress={goBack} />
        <Text role="heading" variant="subheading" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {accessory}
      </View>
    </View>
  );
}
