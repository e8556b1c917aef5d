import { Archive, ArchiveRestore, ArrowDown, ArrowUp, Pencil } from 'lucide-react';

import { CellText, IconButton, Pill, Table } from '@console/components/ui';

import { FIELD_TYPE_LABELS } from './fieldDefinitionForm';

function TypeCell({ field: { type, options, maxLength } }) {
  const detail = maxLength ? `Up to ${maxLength} characters` : options.join(', ');
  return <CellText detail={detail}>{FIELD_TYPE_LABELS[type]}</CellText>;
}

function FieldTable({ label, fields, renderActions }) {
  const columns = [
    { header: 'Label', className: 'w-1/3', render: (field) => <CellText isStrong>{field.label}</CellText> },
    { header: 'Type', className: 'w-1/3', render: (field) => <TypeCell field={field} /> },
    {
      header: 'To complete',
      className: 'w-1/6',
      render: ({ required }) => (required ? <Pill>Required</Pill> : <span className="text-muted">Optional</span>),
    },
    { header: 'Actions', isHeaderHidden: true, align: 'right', className: 'whitespace-nowrap', render: renderActions },
  ];
  return <Table label={label} columns={columns} rows={fields} />;
}

export function ActiveFieldTable({ fields, onMove, onEdit, onArchive }) {
  const renderActions = (field) => (
    <>
      <IconButton
        icon={ArrowUp}
        label={`Move ${field.label} up`}
        disabled={field === fields.at(0)}
        onClick={() => onMove(field, -1)}
      />
      <IconButton
        icon={ArrowDown}
        label={`Move ${field.label} down`}
        disabled={field === fields.at(-1)}
        onClick={() => onMove(field, 1)}
      />
      <IconButton icon={Pencil} label={`Edit ${field.label}`} onClick={() => onEdit(field)} />
      <IconButton icon={Archive} label={`Archive ${field.label}`} onClick={() => onArchive(field)} />
    </>
  );
  return <FieldTable label="Fields" fields={fields} renderActions={renderActions} />;
}

export function ArchivedFieldTable({ fields, onRestore }) {
  const renderActions = (field) => (
    <IconButton icon={ArchiveRestore} label={`Restore ${field.label}`} onClick={() => onRestore(field)} />
  );
  return <FieldTable label="Archived fields" fields={fields} renderActions={renderActions} />;
}
