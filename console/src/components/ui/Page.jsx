import { ChevronLeft } from 'lucide-react';
import { Link } from 'react-router';

import { useDocumentTitle } from '@console/hooks/useDocumentTitle';

/** A centered page with a heading. `backLink` is `{to, label}`; `badge` sits beside the title. */
export function Page({ title, subtitle, badge, actions, backLink, children }) {
  useDocumentTitle(title);

  return (
    <div className="mx-auto w-full max-w-7xl px-4 py-6 sm:px-6 print:max-w-none print:p-0">
      <div className="mb-5 print:hidden">
        {backLink && (
          <Link
            to={backLink.to}
            className="-ml-1 mb-1 inline-flex h-6 items-center font-medium text-muted hover:text-primary"
          >
            <ChevronLeft size={18} />
            {backLink.label}
          </Link>
        )}
        <div className="flex flex-wrap items-center justify-between gap-x-6 gap-y-3">
          <div className="min-w-0 flex-1 basis-64">
            <div className="flex flex-wrap items-center gap-x-3 gap-y-1">
              <h1 className="min-w-0 break-words text-3xl font-bold tracking-tight">{title}</h1>
              {badge}
            </div>
            {subtitle && <p className="mt-1 text-muted">{subtitle}</p>}
          </div>
          {actions && <div className="flex flex-wrap items-center gap-2">{actions}</div>}
        </div>
      </div>
      <div className="space-y-4">{children}</div>
    </div>
  );
}
