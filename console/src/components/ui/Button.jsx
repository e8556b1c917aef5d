import { LoaderCircle } from 'lucide-react';
import { Link } from 'react-router';

import { joinClasses } from '@console/utils/joinClasses';

export const BUTTON_VARIANT_CLASSES = {
  primary: 'bg-primary text-on-primary hover:bg-primary/85',
  secondary: 'bg-secondary text-primary hover:bg-outline/30',
  surface: 'bg-surface text-primary ring-1 ring-inset ring-divider hover:bg-secondary',
  ghost: 'text-primary hover:bg-secondary',
  danger: 'bg-danger text-on-primary hover:bg-danger/85',
  header: 'bg-white text-header hover:bg-white/85',
};

const SIZE_CLASSES = { md: 'h-10 gap-2 px-4', sm: 'h-8 gap-1.5 px-3' };

/** A pill button. With `to` it is a router link, and with `href` a plain link. */
export function Button({ variant = 'primary', size = 'md', icon: Icon, isPending, className, children, ...props }) {
  const classes = joinClasses(
    'inline-flex shrink-0 items-center justify-center whitespace-nowrap rounded-full font-semibold transition',
    'active:scale-[0.98] disabled:pointer-events-none disabled:opacity-50',
    BUTTON_VARIANT_CLASSES[variant],
    SIZE_CLASSES[size],
    className,
  );
  const content = (
    <>
      {isPending ? <LoaderCircle size={16} className="animate-spin" /> : Icon && <Icon size={16} />}
      {children}
    </>
  );

  if (props.to || props.href) {
    const Anchor = props.to ? Link : 'a';
    return (
      <Anchor className={classes} {...props}>
        {content}
      </Anchor>
    );
  }
  // A pending button ignores clicks but stays enabled, because disabling it would drop the keyboard focus.
  const pendingProps = isPending && { 'aria-disabled': true, onClick: (event) => event.preventDefault() };
  return (
    <button type="button" className={classes} {...props} {...pendingProps}>
      {content}
    </button>
  );
}
