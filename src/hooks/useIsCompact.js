import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 360;

/** Returns true when a line holds little text, because the phone is narrow or its font is large. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
