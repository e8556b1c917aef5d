import { Button } from './Button';
import { Dialog, DialogActions, DialogBody } from './Dialog';
import { ErrorBanner } from './ErrorBanner';

/** Asks one question. `error` is the failed request's error, if any. */
export function ConfirmDialog({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isPending,
  error,
  onConfirm,
  onClose,
  children,
}) {
  return (
    <Dialog title={title} size="sm" onClose={onClose}>
      <DialogBody>
        <div className="break-words text-[15px] leading-6 text-muted">{children}</div>
        <ErrorBanner error={error} />
      </DialogBody>
      <DialogActions>
        <Button variant="secondary" onClick={onClose}>
          {cancelLabel}
        </Button>
        <Button variant={isDestructive ? 'danger' : 'primary'} isPending={isPending} onClick={() => onConfirm()}>
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
