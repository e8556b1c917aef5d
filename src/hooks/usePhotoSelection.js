import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { useAdapters } from '@/contexts/ServicesContext';
import { countFreePhotoSlots } from '@/domain/photos';
import { getMediaErrorMessage } from '@/services/media/mediaError';
import { formatCount } from '@/utils/wording';

import { useMediaLibrary } from './useMediaLibrary';

/** Words the result of `addPhotos` if it has errors, and otherwise returns null. */
export function describePhotoErrors({ addedCount, errors }) {
  if (errors.length === 0) return null;
  const message = getMediaErrorMessage(errors[0]);
  return addedCount > 0 ? `${formatCount(addedCount, 'photo')} added, ${errors.length} not added. ${message}` : message;
}

/**
 * Runs the permission request, the picker and the import for `job`, and calls `onAdded` if every image was added.
 * `state.step` is 'idle', 'selecting' or 'adding'; an idle state may have a `deniedSource` or an `errorMessage`.
 */
export function usePhotoSelection(job, onAdded) {
  const { photoPicker } = useAdapters();
  const mediaLibrary = useMediaLibrary();
  const routeName = useRoute().name;
  const [state, setState] = useState({ step: 'idle' });

  async function runSelection(source) {
    if (!(await photoPicker.requestPermission(source))) return { deniedSource: source };
    const sourceUris = await mediaLibrary.selectImages(source, countFreePhotoSlots(job), { jobId: job.id, routeName });
    if (sourceUris.length === 0) return {};

    setState({ step: 'adding' });
    const errorMessage = describePhotoErrors(await mediaLibrary.addPhotos(job.id, sourceUris));
    if (!errorMessage) onAdded();
    return { errorMessage };
  }

  async function selectFrom(source) {
    if (state.step !== 'idle') return;
    setState({ step: 'selecting' });
    const outcome = await runSelection(source).catch((error) => ({ errorMessage: getMediaErrorMessage(error) }));
    setState({ step: 'idle', ...outcome });
  }

  return { state, selectFrom };
}
