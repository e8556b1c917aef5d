import { getPhotoPath, getSignaturePath } from '@/domain/outbox/mediaPaths';
import { fitPhotoSize } from '@/domain/photos';
import { createId } from '@/services/createId';
import { logger } from '@/utils/logger';

import { rethrowAs } from './mediaError';

const JPEG_QUALITY = 0.8;
const OPEN_SELECTION_KEY = 'openPhotoSelection';

function decodeDataUrl(dataUrl) {
  const binaryText = atob(dataUrl.slice(dataUrl.indexOf(',') + 1));
  return Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
}

/** Stores and loads the photo and signature files of one account. */
export function createMediaLibrary({ account, adapters: { files, images, photoPicker } }) {
  // The file exists before its record, so no record refers to a file that was never written.
  async function storeRecord(path, writeFile, addRecord) {
    await writeFile().catch(rethrowAs('write_failed'));
    try {
      await addRecord();
    } catch (error) {
      await files.deleteFile(path);
      throw error;
    }
  }

  async function addPhoto(jobId, sourceUri) {
    const jpegUri = await images
      .createJpeg(sourceUri, { quality: JPEG_QUALITY, getTargetSize: fitPhotoSize })
      .catch(rethrowAs('unreadable_image'));
    const id = createId();
    const path = getPhotoPath(account.worker.id, id);
    await storeRecord(
      path,
      () => files.moveFile(jpegUri, path),
      () => account.actions.addPhoto(jobId, { id }),
    );
  }

  /** Adds the images in order, and continues after a failure. Resolves to `{addedCount, errors}`. */
  async function addPhotos(jobId, sourceUris) {
    const errors = [];
    for (const sourceUri of sourceUris) {
      await addPhoto(jobId, sourceUri).catch((error) => {
        logger.warn(`Adding a photo to job ${jobId} failed:`, error.message);
        errors.push(error);
      });
    }
    return { addedCount: sourceUris.length - errors.length, errors };
  }

  /** Opens the picker. `origin` ({jobId, routeName}) is stored meanwhile, because Android may end the process. */
  async function selectImages(source, selectionLimit, origin) {
    await account.keyValues.set(OPEN_SELECTION_KEY, origin).catch(rethrowAs('write_failed'));
    try {
      return await photoPicker.selectImages(source, selectionLimit).catch(rethrowAs('picker_failed'));
    } finally {
      await account.keyValues.delete(OPEN_SELECTION_KEY);
    }
  }

  /** Adds the photos of a selection that outlived the process. Resolves to its origin and result, or to null. */
  async function recoverSelection() {
    const origin = await account.keyValues.get(OPEN_SELECTION_KEY);
    if (!origin) return null;
    const sourceUris = await photoPicker.getInterruptedSelection();
    await account.keyValues.delete(OPEN_SELECTION_KEY);
    return sourceUris.length > 0 ? { ...origin, ...(await addPhotos(origin.jobId, sourceUris)) } : null;
  }

  async function addSignature(jobId, { signerName, pngDataUrl }) {
    const id = createId();
    const path = getSignaturePath(account.worker.id, id);
    await storeRecord(
      path,
      () => files.writeFile(path, decodeDataUrl(pngDataUrl)),
      () => account.actions.addSignature(jobId, { id, signerName }),
    );
  }

  /** Resolves to the local URI of a photo or signature, downloading it first if needed, or to null if it has no file. */
  async function loadFileUri({ localPath, remotePath }) {
    if (remotePath && !(await files.hasFile(localPath))) {
      const bytes = await account.api.downloadFile(remotePath);
      await files.writeFile(localPath, bytes).catch(rethrowAs('write_failed'));
    }
    return files.getFileUri(localPath);
  }

  return { selectImages, addPhotos, recoverSelection, addSignature, loadFileUri };
}
