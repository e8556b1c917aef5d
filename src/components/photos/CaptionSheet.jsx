import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/domain/limits';
import { getLengthError, trimToNull } from '@/domain/text';
import { useJobActions } from '@/hooks/useJobActions';
import { getSaveErrorMessage } from '@/services/sync/actionError';

/** Shown while mounted. Dismissing it saves the caption too, so only Cancel discards typed text. */
export function CaptionSheet({ jobId, photo, onClose }) {
  const { setPhotoCaption } = useJobActions();
  const [text, setText] = useState(photo.caption ?? '');
  const [saveError, setSaveError] = useState(null);
  const caption = trimToNull(text);
  const lengthError = getLengthError(caption, LIMITS.shortTextLength);

  async function saveCaption() {
    if (lengthError) return;
    try {
      if (caption !== photo.caption) await setPhotoCaption(jobId, photo.id, caption);
      onClose();
    } catch (error) {
      setSaveError(getSaveErrorMessage(error));
    }
  }

  const footer = (
    <View className="flex-row gap-2.5">
      <Button label="Cancel" variant="secondary" onPress={onClose} />
      <Button label="Save caption" className="flex-1" onPress={saveCaption} />
    </View>
  );
  return (
    <Sheet isVisible title="Describe this photo" footer={footer} onClose={saveCaption}>
      <TextField
        label="Caption"
        value={text}
        error={lengthError ?? saveError}
        autoFocus
        multiline
        submitBehavior="submit"
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveCaption}
      />
    </Sheet>
  );
}
