import { joinClasses } from '@console/utils/joinClasses';

/** A white card. `isFlush` removes the padding around `children`, for a table or a list. */
export function Card({ title, actions, isFlush, className, children }) {
  return (
    <section aria-label={title} className={joinClasses('min-w-0 overflow-hidden rounded-card bg-surface', className)}>
      {title && (
        <div className="flex min-h-12 flex-wrap items-center justify-between gap-3 px-5 pt-4">
          <h2 className="text-base font-bold">{title}</h2>
          {actions && <div className="flex items-center gap-2">{actions}</div>}
        </div>
      )}
      {isFlush ? children : <div className={joinClasses('p-5', title && 'pt-3')}>{children}</div>}
    </section>
  );
}
