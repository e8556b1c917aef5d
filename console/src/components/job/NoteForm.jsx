import { useState } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

import { LIMITS } from '@/domain/limits';
import { getLengthError, isBlank } from '@/domain/text';
import { Button, DiscardDialog, ErrorBanner, TextInput } from '@console/components/ui';
import { useAddJobNote } from '@console/hooks/useJobMutations';

export function NoteForm({ jobId }) {
  const [note, setNote] = useState('');
  const addNote = useAddJobNote(jobId);
  const isDirty = !isBlank(note);
  const lengthError = getLengthError(note.trim(), LIMITS.noteLength);
  const blocker = useBlocker(isDirty);
  useBeforeUnload((event) => isDirty && event.preventDefault());

  function handleSubmit(event) {
    event.preventDefault();
    if (!lengthError && !addNote.isPending) addNote.mutate(note.trim(), { onSuccess: () => setNote('') });
  }

  return (
    <form onSubmit={handleSubmit} className="space-y-2">
      <TextInput
        label="Note"
        isLabelHidden
        rows={2}
        placeholder="Add a note. The worker sees it on the phone."
        value={note}
        error={lengthError}
        readOnly={addNote.isPending}
        onValueChange={setNote}
      />
      <ErrorBanner error={addNote.error} />
      <div className="flex justify-end">
        <Button type="submit" size="sm" disabled={!isDirty} isPending={addNote.isPending}>
          Add note
        </Button>
      </div>
      {blocker.state === 'blocked' && <DiscardDialog onDiscard={blocker.proceed} onKeep={blocker.reset} />}
    </form>
  );
}
