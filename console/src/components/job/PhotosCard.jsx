import { ChevronLeft, ChevronRight, CloudUpload } from 'lucide-react';
import { useState } from 'react';

import { joinDetails } from '@/utils/wording';
import { Button, Card, Dialog, DialogBody, IconButton } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';

import { ImagePlaceholder, StoredImage } from './StoredImage';

const THUMBNAIL_CLASSES = 'aspect-[4/3] w-full rounded-input object-cover';

export function PhotosCard({ photos }) {
  const [openPhotoId, setOpenPhotoId] = useState(null);
  const uploadedPhotos = photos.filter(({ remotePath }) => remotePath !== null);
  const openIndex = uploadedPhotos.findIndex(({ id }) => id === openPhotoId);

  return (
    <Card title="Photos">
      {photos.length === 0 && <p className="text-muted">No photos yet.</p>}
      <ul className="grid grid-cols-2 gap-3 empty:hidden sm:grid-cols-4">
        {photos.map((photo, index) => (
          <li key={photo.id}>
            {photo.remotePath === null ? (
              <ImagePlaceholder icon={CloudUpload} label="Still on the phone" className={THUMBNAIL_CLASSES} />
            ) : (
              <button
                type="button"
                className="block w-full rounded-input hover:opacity-90"
                onClick={() => setOpenPhotoId(photo.id)}
              >
                <StoredImage path={photo.remotePath} alt={`Photo ${index + 1}`} className={THUMBNAIL_CLASSES} />
              </button>
            )}
            {photo.caption && <p className="mt-1 line-clamp-2 break-words text-[13px] text-muted">{photo.caption}</p>}
          </li>
        ))}
      </ul>
      {openIndex !== -1 && (
        <PhotoDialog
          photos={uploadedPhotos}
          index={openIndex}
          onSelect={setOpenPhotoId}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </Card>
  );
}

function PhotoDialog({ photos, index, onSelect, onClose }) {
  const { formatDateTime } = useFormatters();
  const photo = photos[index];
  const selectByOffset = (offset) => onSelect(photos.at((index + offset) % photos.length).id);

  return (
    <Dialog title={`Photo ${index + 1} of ${photos.length}`} size="lg" onClose={onClose}>
      <DialogBody>
        <StoredImage
          path={photo.remotePath}
          alt={photo.caption ?? 'Photo of the job'}
          className="h-[60dvh] w-full rounded-input bg-background object-contain"
        />
        <div className="flex items-center gap-2">
          <p className="min-w-0 flex-1 break-words text-muted">
            {joinDetails(photo.caption, formatDateTime(photo.takenAt))}
          </p>
          <Button variant="secondary" size="sm" href={photo.remotePath} target="_blank" rel="noreferrer">
            Full size
          </Button>
          {photos.length > 1 && (
            <>
              <IconButton
                icon={ChevronLeft}
                label="Previous photo"
                variant="secondary"
                onClick={() => selectByOffset(-1)}
              />
              <IconButton
                icon={ChevronRight}
                label="Next photo"
                variant="secondary"
                onClick={() => selectByOffset(1)}
              />
            </>
          )}
        </div>
      </DialogBody>
    </Dialog>
  );
}
