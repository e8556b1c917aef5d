import { useState } from 'react';
import { flushSync } from 'react-dom';
import { useBeforeUnload } from 'react-router';

import { Button } from './Button';
import { Dialog, DialogActions, DialogBody } from './Dialog';
import { DiscardDialog } from './DiscardDialog';
import { ErrorBanner } from './ErrorBanner';

/** A form in a dialog. It asks before closing while `isDirty`, and focuses the first invalid control on submit. */
export function FormDialog({ title, size, submitLabel, isDirty, isPending, error, onSubmit, onClose, children }) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = () => (isDirty ? setIsConfirmingDiscard(true) : onClose());
  useBeforeUnload((event) => isDirty && event.preventDefault());

  function handleSubmit(event) {
    event.preventDefault();
    event.stopPropagation();
    if (isPending) return;
    const form = event.currentTarget;
    flushSync(() => onSubmit());
    form.querySelector('[aria-invalid="true"]')?.focus();
  }

  return (
    <Dialog title={title} size={size} onClose={requestClose}>
      <form noValidate onSubmit={handleSubmit} className="flex min-h-0 flex-col">
        <DialogBody>{children}</DialogBody>
        <ErrorBanner error={error} className="mx-6 mt-2" />
        <DialogActions>
          <Button variant="secondary" onClick={requestClose}>
            Cancel
          </Button>
          <Button type="submit" isPending={isPending}>
            {submitLabel}
          </Button>
        </DialogActions>
      </form>
      {isConfirmingDiscard && <DiscardDialog onDiscard={onClose} onKeep={() => setIsConfirmingDiscard(false)} />}
    </Dialog>
  );
}
