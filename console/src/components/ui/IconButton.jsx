import { joinClasses } from '@console/utils/joinClasses';

import { BUTTON_VARIANT_CLASSES } from './Button';

const SIZE_CLASSES = { md: 'size-10', sm: 'size-8' };

export function IconButton({ icon: Icon, label, variant = 'ghost', size = 'sm', className, ...props }) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={joinClasses(
        'inline-flex shrink-0 items-center justify-center rounded-full transition active:scale-95',
        'disabled:pointer-events-none disabled:opacity-40',
        BUTTON_VARIANT_CLASSES[variant],
        SIZE_CLASSES[size],
        className,
      )}
      {...props}
    >
      <Icon size={18} />
    </button>
  );
}
