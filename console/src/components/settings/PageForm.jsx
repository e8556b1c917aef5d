import { flushSync } from 'react-dom';
import { useBeforeUnload, useBlocker } from 'react-router';

import { Button, DiscardDialog, ErrorBanner } from '@console/components/ui';

/** A form on a page. While `isDirty` it shows a save bar, and asks before any navigation. */
export function PageForm({ isDirty, isPending, error, onSubmit, onReset, children }) {
  const blocker = useBlocker(isDirty);
  useBeforeUnload((event) => isDirty && event.preventDefault());

  function handleSubmit(event) {
    event.preventDefault();
    if (!isDirty || isPending) return;
    const form = event.currentTarget;
    flushSync(onSubmit);
    form.querySelector('[aria-invalid="true"]')?.focus();
  }

  return (
    <form noValidate onSubmit={handleSubmit} className="space-y-4 [&_:is(input,select,textarea)]:scroll-my-28">
      {children}
      {isDirty && (
        <div className="sticky bottom-4 space-y-3 rounded-card bg-surface p-3 pl-5 shadow-xl ring-1 ring-outline/40">
          <ErrorBanner error={error} />
          <div className="flex flex-wrap items-center justify-end gap-2">
            <p className="mr-auto font-semibold">You have unsaved changes</p>
            <Button variant="secondary" disabled={isPending} onClick={onReset}>
              Undo changes
            </Button>
            <Button type="submit" isPending={isPending}>
              Save changes
            </Button>
          </div>
        </div>
      )}
      {blocker.state === 'blocked' && <DiscardDialog onDiscard={blocker.proceed} onKeep={blocker.reset} />}
    </form>
  );
}
