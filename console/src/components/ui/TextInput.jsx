import { joinClasses } from '@console/utils/joinClasses';

import { LabeledControl } from './LabeledControl';

/** A labeled input, or a textarea if `rows` is set. `onValueChange` receives the text. */
export function TextInput({ label, isLabelHidden, hint, error, icon: Icon, className, onValueChange, ...props }) {
  const Element = props.rows ? 'textarea' : 'input';

  return (
    <LabeledControl
      {...{ label, isLabelHidden, hint, error, className }}
      renderControl={(attributes) => (
        <div className="relative">
          {Icon && <Icon size={16} className="pointer-events-none absolute left-3 top-3 text-muted" />}
          <Element
            {...attributes}
            className={joinClasses(attributes.className, props.rows ? 'py-2' : 'h-10', Icon && 'pl-9')}
            onChange={(event) => onValueChange?.(event.target.value)}
            {...props}
          />
        </div>
      )}
    />
  );
}
