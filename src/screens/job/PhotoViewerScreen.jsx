import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MediaImage } from '@/components/photos/MediaImage';
import { PhotoActions } from '@/components/photos/PhotoActions';
import { PhotoViewerFooter } from '@/components/photos/PhotoViewerFooter';
import { ZoomableView } from '@/components/photos/ZoomableView';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenStatusBar } from '@/components/ui/ScreenStatusBar';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { JobRetentionContext, useRetainedJob } from '@/hooks/useRetainedJob';

/** Follows the selected photo by id. When it is deleted, the photo that takes its index is selected. */
function useSelectedIndex(photos, initialPhotoId) {
  const [selection, setSelection] = useState({ photoId: initialPhotoId, index: 0 });
  const foundIndex = photos.findIndex(({ id }) => id === selection.photoId);
  if (foundIndex >= 0 && foundIndex !== selection.index) setSelection({ ...selection, index: foundIndex });
  const index = foundIndex >= 0 ? foundIndex : Math.min(selection.index, photos.length - 1);

  function stepIndex(offset) {
    const photo = photos[index + offset];
    if (photo) setSelection({ photoId: photo.id, index: index + offset });
  }

  return [index, stepIndex];
}

export function PhotoViewerScreen({ route: { params } }) {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const { job, retention, isLoading } = useRetainedJob(params.jobId);
  const photos = job?.photos ?? [];
  const [index, stepIndex] = useSelectedIndex(photos, params.photoId);
  const photo = photos[index];

  const hasNoPhotos = !isLoading && !photo;
  useEffect(() => {
    if (hasNoPhotos) goBack();
  }, [hasNoPhotos, goBack]);

  return (
    <View className="flex-1 bg-black">
      <ScreenStatusBar style="light" />
      <View className="bg-header" style={{ paddingTop: insets.top }}>
        <View className="min-h-[60px] flex-row items-center gap-1 px-1.5">
          <IconButton icon={X} label="Close" variant="plainHeader" onPress={goBack} />
          <Text role="heading" variant="subheading" color="onHeader" numberOfLines={1} className="flex-1">
            {photo ? `Photo ${index + 1} of ${photos.length}` : 'Photo'}
          </Text>
          <JobRetentionContext value={retention}>
            {photo && job.isActive && <PhotoActions key={photo.id} jobId={job.id} photo={photo} />}
          </JobRetentionContext>
        </View>
      </View>
      {photo && (
        <>
          <ZoomableView key={photo.id} onSwipe={stepIndex}>
            <MediaImage record={photo} label={photo.caption ?? 'Job photo'} contentFit="contain" isFullScreen />
          </ZoomableView>
          <PhotoViewerFooter
            photo={photo}
            hasPrevious={index > 0}
            hasNext={index < photos.length - 1}
            onStep={stepIndex}
          />
        </>
      )}
    </View>
  );
}
