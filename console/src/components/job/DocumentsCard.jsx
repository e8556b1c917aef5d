import { Link } from 'react-router';

import { KIND_LABELS } from '@/domain/documents/labels';
import { DocumentStatePill } from '@console/components/billing/DocumentStatePill';
import { Card } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';

export function DocumentsCard({ documents }) {
  const { formatMoney } = useFormatters();

  return (
    <Card title="Quotes and invoices">
      {documents.length === 0 && <p className="text-muted">None yet. The worker issues them on the phone.</p>}
      <ul className="-mx-3 empty:hidden">
        {documents.map((document) => (
          <li key={document.id}>
            <Link
              to={`/billing/${document.id}`}
              className="flex items-center gap-3 rounded-xl px-3 py-2 hover:bg-background"
            >
              <span className="min-w-0 flex-1">
                <span className="block font-semibold">
                  {KIND_LABELS[document.kind]} {document.number}
                </span>
                <span className="tabular-nums text-muted">{formatMoney(document.total, document.currency)}</span>
              </span>
              <DocumentStatePill document={document} />
            </Link>
          </li>
        ))}
      </ul>
    </Card>
  );
}
