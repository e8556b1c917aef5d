import { CopyCheck, Plus } from 'lucide-react';

import { ADDRESS_COLUMN, SCHEDULE_COLUMN } from '@console/components/jobs/JobTable';
import { Card, CellText, Pill, Table } from '@console/components/ui';

const ROW_NUMBER_COLUMN = { header: 'Row', className: 'w-16 tabular-nums text-muted', render: ({ row }) => row };

const ERROR_COLUMNS = [
  ROW_NUMBER_COLUMN,
  { header: 'Column', className: 'w-48', render: ({ column }) => <CellText isStrong>{column || '—'}</CellText> },
  { header: 'What to fix', className: 'min-w-64', render: ({ message }) => message },
];

const PREVIEW_COLUMNS = [
  ROW_NUMBER_COLUMN,
  {
    header: 'Customer',
    render: ({ customerName, description }) => (
      <CellText isStrong detail={description}>
        {customerName}
      </CellText>
    ),
  },
  ADDRESS_COLUMN,
  SCHEDULE_COLUMN,
  {
    header: 'Worker',
    render: ({ assigneeName }) =>
      assigneeName ? <CellText>{assigneeName}</CellText> : <span className="text-muted">Unassigned</span>,
  },
  {
    header: 'Result',
    render: ({ isDuplicate }) => (
      <Pill tone={isDuplicate ? 'neutral' : 'success'} icon={isDuplicate ? CopyCheck : Plus}>
        {isDuplicate ? 'Duplicate' : 'New'}
      </Pill>
    ),
  },
];

function ImportTable({ title, columns, rows, totalCount }) {
  if (rows.length === 0) return null;
  const truncationNote = totalCount > rows.length && (
    <span className="text-muted">
      First {rows.length} of {totalCount.toLocaleString()}
    </span>
  );
  return (
    <Card title={title} actions={truncationNote} isFlush>
      <Table label={title} columns={columns} rows={rows.map((row, index) => ({ ...row, id: index }))} />
    </Card>
  );
}

export function ImportErrorTable({ result }) {
  return <ImportTable title="Problems" columns={ERROR_COLUMNS} rows={result.errors} totalCount={result.errorCount} />;
}

export function ImportPreviewTable({ result }) {
  const rows = result.rows.map(({ job, ...row }) => ({ ...job, ...row }));
  const totalCount = result.newCount + result.duplicateCount;
  return <ImportTable title="Preview" columns={PREVIEW_COLUMNS} rows={rows} totalCount={totalCount} />;
}
