import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Sets the status bar style while its screen is focused: `light` over a dark header, otherwise `auto`. */
export function ScreenStatusBar({ style = 'auto' }) {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
