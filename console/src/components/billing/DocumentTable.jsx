import { Flag, MailX } from 'lucide-react';

import { KIND_LABELS } from '@/domain/documents/labels';
import { CellText, Pill, Table } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';

import { DocumentStatePill } from './DocumentStatePill';

function NumberCell({ document: { id, kind, number, originalNumber } }) {
  const detail = originalNumber ? `${KIND_LABELS[kind]}, first issued as ${originalNumber}` : KIND_LABELS[kind];
  return (
    <CellText to={`/billing/${id}`} detail={detail}>
      {number}
    </CellText>
  );
}

function StateCell({ document }) {
  return (
    <div className="flex flex-wrap gap-1">
      <DocumentStatePill document={document} />
      {document.needsReview && (
        <Pill tone="info" icon={Flag}>
          Check this
        </Pill>
      )}
      {document.emailState === 'failed' && (
        <Pill tone="danger" icon={MailX}>
          Email failed
        </Pill>
      )}
    </div>
  );
}

export function DocumentTable({ documents }) {
  const { formatDate, formatMoney } = useFormatters();
  const columns = [
    { header: 'Number', render: (document) => <NumberCell document={document} /> },
    {
      header: 'Customer',
      render: ({ customerName, jobNumber }) => <CellText detail={jobNumber}>{customerName}</CellText>,
    },
    {
      header: 'Issued',
      render: ({ issuedAt, authorName }) => <CellText detail={authorName}>{formatDate(issuedAt)}</CellText>,
    },
    { header: 'Status', render: (document) => <StateCell document={document} /> },
    {
      header: 'Total',
      align: 'right',
      className: 'whitespace-nowrap tabular-nums',
      render: ({ total, currency, paymentState }) => (
        <span className={paymentState === 'void' ? 'text-muted line-through' : 'font-semibold'}>
          {formatMoney(total, currency)}
        </span>
      ),
    },
  ];
  return <Table label="Quotes and invoices" columns={columns} rows={documents} />;
}
