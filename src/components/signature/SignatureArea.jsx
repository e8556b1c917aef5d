import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAdapters } from '@/contexts/ServicesContext';
import { themeColors } from '@/styles/tokens';

// The pad is dark on white in both color schemes, like the PNG that the office sees.
const PAPER_COLORS = themeColors.light;

/** The pad with its guide line. `isHeightFixed` ignores a temporary layout. The remaining props go to the SignaturePad adapter. */
export function SignatureArea({ hint, isHeightFixed, ...padProps }) {
  const { SignaturePad } = useAdapters();
  // The keyboard shrinks this view. The canvas keeps its greatest height, because a smaller one would clip the ink.
  const [canvasHeight, setCanvasHeight] = useState(0);

  function growCanvas({ nativeEvent: { layout } }) {
    if (!isHeightFixed) setCanvasHeight((height) => Math.max(height, layout.height));
  }

  return (
    <View
      role="group"
      aria-label="Signature pad"
      className="flex-1 justify-center overflow-hidden rounded-card bg-white"
      onLayout={growCanvas}
      onTouchEnd={Keyboard.dismiss}
    >
      {/* An app cannot disable Android's back gesture, so the canvas starts 32 dp from the screen's edges. */}
      <View className="absolute inset-x-4" style={{ height: canvasHeight }}>
        <SignaturePad inkColor={PAPER_COLORS.primary} {...padProps} />
        <View
          className="absolute inset-x-2 top-[68%] border-t pt-2"
          style={{ pointerEvents: 'none', borderColor: PAPER_COLORS.outline }}
        >
          <Text variant="supporting" maxFontSizeMultiplier={1.4} style={{ color: PAPER_COLORS.muted }}>
            {hint}
          </Text>
        </View>
      </View>
    </View>
  );
}
