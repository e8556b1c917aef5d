import { useId } from 'react';

import { joinClasses } from '@console/utils/joinClasses';

/** A labeled checkbox. `onValueChange` receives a boolean. */
export function Checkbox({ label, hint, className, onValueChange, ...props }) {
  const hintId = useId();

  return (
    <div className={className}>
      <label className={joinClasses('flex min-h-6 items-center gap-2.5', !props.disabled && 'cursor-pointer')}>
        <input
          type="checkbox"
          className="size-[18px] shrink-0 accent-primary"
          aria-describedby={hint ? hintId : undefined}
          onChange={(event) => onValueChange(event.target.checked)}
          {...props}
        />
        <span className="min-w-0 break-words font-medium">{label}</span>
      </label>
      {hint && (
        <p id={hintId} className="ml-7 text-[13px] text-muted">
          {hint}
        </p>
      )}
    </div>
  );
}
