import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks one question. `onConfirm` may return a promise; the caller closes the sheet. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const footer = (
    <>
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </>
  );
  return <Sheet subtitle={message} footer={footer} onClose={onClose} {...sheetProps} />;
}
