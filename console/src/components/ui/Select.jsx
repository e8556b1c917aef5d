import { ChevronDown } from 'lucide-react';

import { joinClasses } from '@console/utils/joinClasses';

import { LabeledControl } from './LabeledControl';

/** A labeled native select. `options` is an array of `{value, label}`; `onValueChange` receives the value. */
export function Select({ label, isLabelHidden, hint, error, className, options, onValueChange, ...props }) {
  return (
    <LabeledControl
      {...{ label, isLabelHidden, hint, error, className }}
      renderControl={(attributes) => (
        <div className="relative">
          <select
            {...attributes}
            className={joinClasses(attributes.className, 'h-10 appearance-none truncate pr-9')}
            onChange={(event) => onValueChange(event.target.value)}
            {...props}
          >
            {options.map((option) => (
              <option key={option.value} value={option.value}>
                {option.label}
              </option>
            ))}
          </select>
          <ChevronDown size={16} className="pointer-events-none absolute right-3 top-3 text-muted" />
        </div>
      )}
    />
  );
}
