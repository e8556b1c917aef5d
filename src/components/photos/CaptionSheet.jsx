import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/domain/limits';
import { getLengthError, trimToNull } from '@/domain/text';
import { useDraftValues } from '@/hooks/useDraftValues';
import { useJobActions } from '@/hooks/useJobActions';
import { getSaveErrorMessage } from '@/services/sync/actionError';

export const getCaptionDraftKey = (photo) => `caption:${photo.id}`;

/** Shown while mounted. Dismissing it saves the caption too; only Cancel discards typed text, and asks first. */
export function CaptionSheet({ jobId, photo, onClose }) {
  const { setPhotoCaption } = useJobActions();
  const draft = useDraftValues({ key: getCaptionDraftKey(photo), jobId, initialValues: { text: photo.caption ?? '' } });
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const [saveError, setSaveError] = useState(null);
  const caption = trimToNull(draft.values.text);
  const lengthError = getLengthError(caption, LIMITS.shortTextLength);

  async function finishAndClose() {
    await draft.finish();
    onClose();
  }

  async function saveCaption() {
    if (lengthError) return;
    try {
      if (draft.isDirty) await setPhotoCaption(jobId, photo.id, caption);
      await finishAndClose();
    } catch (error) {
      setSaveError(getSaveErrorMessage(error));
    }
  }

  const footer = (
    <View className="flex-row gap-2.5">
      <Button label="Cancel" variant="secondary" onPress={draft.isDirty ? () => setIsDiscardVisible(true) : onClose} />
      <Button label="Save caption" className="flex-1" onPress={saveCaption} />
    </View>
  );
  return (
    <Sheet isVisible title="Describe this photo" footer={footer} onClose={saveCaption}>
      <TextField
        label="Caption"
        value={draft.values.text}
        error={lengthError ?? saveError}
        autoFocus
        multiline
        submitBehavior="submit"
        returnKeyType="done"
        onChangeText={(text) => draft.setValue('text', text)}
        onSubmitEditing={saveCaption}
      />
      <ConfirmSheet
        isVisible={isDiscardVisible}
        title="Discard this caption?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={finishAndClose}
        onClose={() => setIsDiscardVisible(false)}
      />
    </Sheet>
  );
}
