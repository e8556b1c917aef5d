import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useMediaFile } from '@/hooks/useMediaFile';
import { useThemeColors } from '@/hooks/useThemeColors';

import { UNAVAILABLE_STATES } from './mediaStates';

function UnavailableImage({ reason, isFullScreen }) {
  const { icon, message } = UNAVAILABLE_STATES[reason];
  return (
    <View accessible role="img" aria-label={message} className="flex-1 items-center justify-center gap-3">
      <Icon icon={icon} color="outline" size={isFullScreen ? 40 : 22} />
      {isFullScreen && (
        <Text color="headerMuted" className="px-10 text-center">
          {message}
        </Text>
      )}
    </View>
  );
}

/** Fills its parent with the image of a photo or signature `record`, or with the reason that it is unavailable. */
export function MediaImage({ record, label, contentFit = 'cover', isFullScreen = false }) {
  const colors = useThemeColors();
  const { uri, unavailableReason } = useMediaFile(record);
  const [unreadableUri, setUnreadableUri] = useState(null);
  const reason = uri && uri === unreadableUri ? 'unreadable' : unavailableReason;

  if (reason) return <UnavailableImage reason={reason} isFullScreen={isFullScreen} />;
  if (!uri) return <ActivityIndicator aria-label="Loading image" color={colors.outline} style={{ flex: 1 }} />;
  return (
    <Image
      source={{ uri }}
      alt={label}
      accessibilityLabel={label}
      contentFit={contentFit}
      // A disk cache would keep a copy after sign-out has erased the account's files.
      cachePolicy="memory"
      allowDownscaling={!isFullScreen}
      style={{ flex: 1 }}
      onError={() => setUnreadableUri(uri)}
    />
  );
}
