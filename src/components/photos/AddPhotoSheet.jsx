import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useAdapters } from '@/contexts/ServicesContext';
import { LIMITS } from '@/domain/limits';
import { countFreePhotoSlots } from '@/domain/photos';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePhotoSelection } from '@/hooks/usePhotoSelection';
import { useJobRetention } from '@/hooks/useRetainedJob';
import { formatCount } from '@/utils/wording';

const DENIAL_NOTICES = {
  camera: { title: 'Camera access is off', message: 'Allow it in Settings, or choose from your gallery instead.' },
  gallery: { title: 'Photo access is off', message: 'Allow it in Settings, or use the camera instead.' },
};

/**
 * Shown while mounted. It stays open under the system picker, because iOS cannot present the picker from a modal
 * that is closing.
 */
export function AddPhotoSheet({ job, onClose }) {
  const { links } = useAdapters();
  const { state, selectFrom } = usePhotoSelection(job, onClose);
  const freeCount = countFreePhotoSlots(job);
  const isAdding = state.step === 'adding';
  const isFull = freeCount === 0 && !isAdding;
  const denialNotice = DENIAL_NOTICES[state.deniedSource];
  useAnnouncement(denialNotice?.title ?? state.errorMessage);
  // Unmounting under the picker would make iOS dismiss the picker instead, and leave this sheet blocking the screen.
  useJobRetention(true);

  return (
    <Sheet
      isVisible
      title={isFull ? 'Photo limit reached' : 'Add photos'}
      subtitle={
        isFull
          ? `A job can have up to ${LIMITS.photoCount} photos. Delete one to add another.`
          : `This job has room for ${formatCount(freeCount, 'more photo')}.`
      }
      footer={
        <Button
          label={isAdding ? 'Adding photos…' : 'Close'}
          variant="secondary"
          isLoading={isAdding}
          onPress={onClose}
        />
      }
      onClose={() => isAdding || onClose()}
    >
      {denialNotice && <Banner {...denialNotice} actions={[{ label: 'Open settings', onPress: links.openSettings }]} />}
      {state.errorMessage && <Banner tone="danger" message={state.errorMessage} />}
      {!isFull && (
        <RowGroup isCard={false}>
          <ListRow icon={Camera} title="Take a photo" onPress={() => selectFrom('camera')} />
          <ListRow icon={Images} title="Choose from gallery" onPress={() => selectFrom('gallery')} />
        </RowGroup>
      )}
    </Sheet>
  );
}
