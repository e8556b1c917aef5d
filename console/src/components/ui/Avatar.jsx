import { getInitials } from '@/utils/wording';
import { joinClasses } from '@console/utils/joinClasses';

/** Decorative initials; the name itself belongs beside it. */
export function Avatar({ name, className = 'bg-secondary text-primary' }) {
  return (
    <span
      aria-hidden
      className={joinClasses(
        'inline-flex size-9 shrink-0 items-center justify-center rounded-full text-xs font-bold',
        className,
      )}
    >
      {getInitials(name)}
    </span>
  );
}
