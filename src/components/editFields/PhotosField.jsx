import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AddPhotoSheet } from '@/components/photos/AddPhotoSheet';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { LabeledControl } from '@/components/ui/LabeledControl';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/domain/limits';

export function PhotosField({ job }) {
  const [isAdding, setIsAdding] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsAdding(true);
  }

  return (
    <LabeledControl
      label="Photos"
      hint="Photos are saved as soon as you add them."
      accessory={<Text variant="supporting">{`${job.photos.length} of ${LIMITS.photoCount}`}</Text>}
    >
      <PhotoGrid job={job} onAdd={openSheet} />
      {isAdding && <AddPhotoSheet job={job} onClose={() => setIsAdding(false)} />}
    </LabeledControl>
  );
}
