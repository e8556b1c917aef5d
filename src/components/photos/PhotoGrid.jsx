import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

import { MediaImage } from './MediaImage';
import { UPLOAD_STATES } from './mediaStates';

const TILE_CLASSES = 'aspect-square overflow-hidden rounded-input active:opacity-70';

function UploadBadge({ uploadState }) {
  if (uploadState === 'uploaded') return null;
  const hasFailed = uploadState === 'failed';
  return (
    <View
      className={`absolute bottom-1 right-1 h-6 w-6 items-center justify-center rounded-full ${hasFailed ? 'bg-danger' : 'bg-header'}`}
    >
      <Icon icon={UPLOAD_STATES[uploadState].icon} color={hasFailed ? 'onPrimary' : 'onHeader'} size={14} />
    </View>
  );
}

function PhotoTile({ photo, name, onPress }) {
  const label = [name, photo.caption, UPLOAD_STATES[photo.uploadState].label].filter(Boolean).join(', ');
  return (
    <View className="w-1/4 p-1">
      <Pressable role="button" aria-label={label} onPress={onPress} className={`${TILE_CLASSES} bg-secondary`}>
        <MediaImage record={photo} label={name} />
        <UploadBadge uploadState={photo.uploadState} />
      </Pressable>
    </View>
  );
}

function AddPhotoTile({ onPress }) {
  return (
    <View className="w-1/4 p-1">
      <Pressable
        role="button"
        aria-label="Add photo"
        onPress={onPress}
        className={`${TILE_CLASSES} items-center justify-center border border-dashed border-outline`}
      >
        <Icon icon={Camera} size={24} />
      </Pressable>
    </View>
  );
}

/** Thumbnails that open the viewer. With `onAdd` the last tile adds a photo. */
export function PhotoGrid({ job, onAdd }) {
  const navigation = useNavigation();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {job.photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          name={`Photo ${index + 1}`}
          onPress={() => navigation.navigate('PhotoViewer', { jobId: job.id, photoId: photo.id })}
        />
      ))}
      {onAdd && <AddPhotoTile onPress={onAdd} />}
    </View>
  );
}
