import { X } from 'lucide-react';
import { useId, useLayoutEffect, useRef } from 'react';

import { joinClasses } from '@console/utils/joinClasses';

import { IconButton } from './IconButton';

const SIZE_CLASSES = { sm: 'max-w-md', md: 'max-w-xl', lg: 'max-w-3xl' };

/** A modal dialog that is open while it is mounted. Without `onClose` it cannot be dismissed. */
export function Dialog({ title, size = 'md', onClose, children }) {
  const dialogRef = useRef(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    dialog.querySelector('input:enabled:not([readonly]), select:enabled, textarea:enabled')?.focus();
    return () => dialog.close();
  }, []);

  // Handling the key instead of the `cancel` event stops the browser from forcing the dialog shut on a second Escape.
  function handleKeyDown(event) {
    if (event.key !== 'Escape') return;
    event.preventDefault();
    event.stopPropagation();
    onClose?.();
  }

  function handleCancel(event) {
    if (event.target !== dialogRef.current) return;
    event.preventDefault();
    event.stopPropagation();
    onClose?.();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onKeyDown={handleKeyDown}
      onCancel={handleCancel}
      className={joinClasses(
        '!m-auto max-h-[calc(100dvh-2rem)] w-[calc(100vw-2rem)] flex-col overflow-hidden whitespace-normal rounded-sheet',
        'bg-surface text-left text-sm font-normal text-primary shadow-2xl backdrop:bg-black/55 open:flex',
        SIZE_CLASSES[size],
      )}
    >
      <div className="flex items-start justify-between gap-4 px-6 pb-2 pt-6">
        <h2 id={titleId} className="min-w-0 break-words text-xl font-bold leading-8">
          {title}
        </h2>
        {onClose && <IconButton icon={X} label="Close" variant="secondary" onClick={onClose} />}
      </div>
      {children}
    </dialog>
  );
}

export function DialogBody({ children }) {
  return <div className="min-h-0 space-y-4 overflow-y-auto px-6 pb-2 pt-2 last:pb-6">{children}</div>;
}

export function DialogActions({ children }) {
  return <div className="flex flex-wrap justify-end gap-2 px-6 pb-6 pt-4">{children}</div>;
}
