import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useAccount } from '@/contexts/SessionContext';
import { useJobActions } from '@/hooks/useJobActions';
import { getSaveErrorMessage } from '@/services/sync/actionError';
import { showErrorToast } from '@/utils/toast';

import { CaptionSheet, getCaptionDraftKey } from './CaptionSheet';

/** The viewer's caption and delete buttons, with their sheets. */
export function PhotoActions({ jobId, photo }) {
  const { drafts } = useAccount();
  const { deletePhoto } = useJobActions();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function confirmDeletion() {
    closeSheet();
    try {
      await deletePhoto(jobId, photo.id);
      await drafts.delete(getCaptionDraftKey(photo));
    } catch (error) {
      showErrorToast(getSaveErrorMessage(error));
    }
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={photo.caption ? 'Edit caption' : 'Add caption'}
        variant="plainHeader"
        onPress={() => setOpenSheet('caption')}
      />
      <IconButton icon={Trash} label="Delete photo" variant="plainHeader" onPress={() => setOpenSheet('delete')} />
      {openSheet === 'caption' && <CaptionSheet jobId={jobId} photo={photo} onClose={closeSheet} />}
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title="Delete this photo?"
        message="It is removed from the job, for the office too."
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      />
    </>
  );
}
