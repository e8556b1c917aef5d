import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the bottom safe area that a screen must clear itself: none in a tab, where the tab bar covers it. */
export function useBottomInset() {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isInTab ? 0 : insets.bottom;
}
