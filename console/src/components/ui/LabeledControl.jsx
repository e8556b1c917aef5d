import { useId } from 'react';

import { joinClasses } from '@console/utils/joinClasses';

/** Puts a label above a control and its error or hint below. `renderControl` receives the control's attributes. */
export function LabeledControl({ label, isLabelHidden, hint, error, className, renderControl }) {
  const id = useId();
  const message = error || hint;

  return (
    <div className={joinClasses('min-w-0', className)}>
      <label htmlFor={id} className={isLabelHidden ? 'sr-only' : 'mb-1.5 block break-words font-medium'}>
        {label}
      </label>
      {renderControl({
        id,
        'aria-invalid': error ? true : undefined,
        'aria-describedby': message ? `${id}-message` : undefined,
        className: joinClasses(
          'block w-full rounded-xl border bg-surface px-3 text-primary placeholder:text-muted',
          'focus-visible:-outline-offset-1 disabled:bg-secondary disabled:text-muted',
          error ? 'border-danger focus-visible:outline-danger' : 'border-outline',
        ),
      })}
      {message && (
        <p id={`${id}-message`} className={joinClasses('mt-1 text-[13px]', error ? 'text-danger' : 'text-muted')}>
          {message}
        </p>
      )}
    </div>
  );
}
