import { ArrowRight } from 'lucide-react';

import { Card } from '@console/components/ui';

const PROPERTY_LABELS = {
  customerName: 'Customer',
  firstName: 'First name',
  lastName: 'Last name',
  contactPhone: 'Phone',
  contactEmail: 'Email',
  address: 'Address',
  addressLine2: 'Address',
  town: 'Town',
  postcode: 'Postcode',
  lat: 'Latitude',
  lng: 'Longitude',
  description: 'Description',
  notes: 'Description',
  date: 'Date',
  scheduledStart: 'Start',
  endDate: 'End date',
  scheduledEnd: 'End',
  durationMin: 'Duration',
  assignee: 'Worker',
};

function ColumnChip({ header, label }) {
  return (
    <li className="flex h-7 max-w-full items-center gap-1.5 rounded-full bg-secondary px-3">
      {header.toLowerCase() !== label.toLowerCase() && (
        <>
          <span className="truncate">{header}</span>
          <ArrowRight size={13} role="img" aria-label="as" className="shrink-0" />
        </>
      )}
      <span className="whitespace-nowrap font-semibold">{label}</span>
    </li>
  );
}

/** Shows what each column of the file was read as, and which were left out. */
export function ColumnSummary({ columns }) {
  const readColumns = columns.filter(({ property }) => property);
  const ignoredHeaders = columns.filter(({ property }) => !property).map(({ header }) => header);
  if (readColumns.length === 0) return null;

  return (
    <Card title="Columns">
      <ul className="flex flex-wrap gap-2">
        {readColumns.map(({ header, property }) => (
          <ColumnChip key={property} header={header} label={PROPERTY_LABELS[property]} />
        ))}
      </ul>
      {ignoredHeaders.length > 0 && (
        <p className="mt-3 break-words text-muted">Not imported: {ignoredHeaders.join(', ')}</p>
      )}
    </Card>
  );
}
