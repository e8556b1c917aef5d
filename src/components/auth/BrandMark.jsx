import { Image, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';

const SHORT_WINDOW_HEIGHT = 720;

/** Fills the space above the sign-in form. On a short phone it is one line, so that the form fits below it. */
export function BrandMark() {
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const logoSize = isShort ? 44 : 84;
  return (
    <View className={`grow items-center justify-center gap-4 p-5 ${isShort ? 'flex-row' : ''}`}>
      <Image aria-hidden source={require('@/assets/logo.png')} style={{ width: logoSize, height: logoSize }} />
      <Text variant={isShort ? 'heading' : 'title'} color="onHeader" className="shrink">
        Field Dispatch
      </Text>
    </View>
  );
}
