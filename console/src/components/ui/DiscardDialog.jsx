import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({ onDiscard, onKeep }) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onClose={onKeep}
    >
      What you typed has not been saved.
    </ConfirmDialog>
  );
}
