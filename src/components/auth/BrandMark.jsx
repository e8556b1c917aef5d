import { Image, View } from 'react-native';

import { Text } from '@/components/ui/Text';

const LOGO_STYLE = { width: 84, height: 84 };

export function BrandMark() {
  return (
    <View className="items-center gap-4">
      <Image aria-hidden source={require('@/assets/logo.png')} style={LOGO_STYLE} />
      <Text variant="title" color="onHeader">
        Field Dispatch
      </Text>
    </View>
  );
}
