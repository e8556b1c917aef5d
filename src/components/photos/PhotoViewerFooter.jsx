import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useFormatters } from '@/hooks/useFormatters';

import { UPLOAD_STATES } from './mediaStates';

/** The caption, time and upload state of `photo`. `onStep` receives -1 for the previous photo and 1 for the next. */
export function PhotoViewerFooter({ photo, hasPrevious, hasNext, onStep }) {
  const bottomInset = useBottomInset();
  const { formatDayAndTime } = useFormatters();
  const { icon, label } = UPLOAD_STATES[photo.uploadState];

  return (
    <View className="gap-3 bg-header px-4 pt-4" style={{ paddingBottom: bottomInset + 16 }}>
      {photo.caption && (
        <ScrollView className="max-h-28 grow-0">
          <Text color="onHeader" className="text-center">
            {photo.caption}
          </Text>
        </ScrollView>
      )}
      <View className="flex-row items-center gap-3">
        <IconButton
          icon={ChevronLeft}
          label="Previous photo"
          variant="header"
          isDisabled={!hasPrevious}
          onPress={() => onStep(-1)}
        />
        <View accessible className="flex-1 items-center">
          <Text variant="supporting" color="onHeader" className="text-center">
            {formatDayAndTime(photo.takenAt)}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Icon icon={icon} color="headerMuted" size={16} />
            <Text variant="supporting" color="headerMuted" className="shrink">
              {label}
            </Text>
          </View>
        </View>
        <IconButton
          icon={ChevronRight}
          label="Next photo"
          variant="header"
          isDisabled={!hasNext}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}
