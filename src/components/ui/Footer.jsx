import { View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';

/** Holds a screen's next action, above the safe area. */
export function Footer({ children }) {
  const bottomInset = useBottomInset();
  return (
    <View className="gap-2.5 border-t border-divider bg-surface px-4 pt-3" style={{ paddingBottom: bottomInset + 12 }}>
      {children}
    </View>
  );
}
