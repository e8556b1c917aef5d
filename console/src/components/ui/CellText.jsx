import { Link } from 'react-router';

import { joinClasses } from '@console/utils/joinClasses';

/** A table cell's main line above a supporting one. With `to`, the main line is a link that covers the whole row. */
export function CellText({ to, isStrong = Boolean(to), detail, className = 'max-w-64', children }) {
  const mainClassName = joinClasses('block truncate', isStrong && 'font-semibold');
  return (
    <div className={className}>
      {to ? (
        <Link to={to} className={joinClasses(mainClassName, 'after:absolute after:inset-0')}>
          {children}
        </Link>
      ) : (
        <span className={mainClassName}>{children}</span>
      )}
      {detail && <span className="block truncate text-[13px] text-muted">{detail}</span>}
    </div>
  );
}
