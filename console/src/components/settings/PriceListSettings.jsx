import { useQuery } from '@tanstack/react-query';
import { Pencil, Plus, Tags, Trash2 } from 'lucide-react';
import { useState } from 'react';

import { formatDecimal } from '@/domain/numbers';
import { fetchJson } from '@console/api/client';
import { queryKeys } from '@console/api/queryKeys';
import { Button, Card, CellText, EmptyState, IconButton, QueryContent, Table } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';
import { useOrganization } from '@console/hooks/useOrganization';

import { DeleteItemDialog, PRICE_LIST_PATH, PriceListItemDialog } from './PriceListDialogs';

function TaxRateCell({ item: { taxRatePct } }) {
  const { defaultTaxRatePct } = useOrganization();
  const { decimalSeparator } = useFormatters();
  const text = `${formatDecimal(taxRatePct ?? defaultTaxRatePct, decimalSeparator)}%`;
  return taxRatePct === null ? <span className="text-muted">Default ({text})</span> : text;
}

function PriceListTable({ items, onEdit, onDelete }) {
  const { currency } = useOrganization();
  const { formatMoney } = useFormatters();
  const className = 'min-w-36 whitespace-nowrap tabular-nums';

  const renderDescription = ({ description }) => (
    <CellText isStrong className="max-w-xl">
      {description}
    </CellText>
  );
  const renderActions = (item) => (
    <>
      <IconButton icon={Pencil} label={`Edit ${item.description}`} onClick={() => onEdit(item)} />
      <IconButton icon={Trash2} label={`Delete ${item.description}`} onClick={() => onDelete(item)} />
    </>
  );
  const columns = [
    { header: 'Description', className: 'w-full', render: renderDescription },
    { header: 'Unit price', align: 'right', className, render: (item) => formatMoney(item.unitPriceCents, currency) },
    { header: 'Tax', align: 'right', className, render: (item) => <TaxRateCell item={item} /> },
    { header: 'Actions', isHeaderHidden: true, align: 'right', className, render: renderActions },
  ];
  return <Table label="Price list" columns={columns} rows={items} />;
}

export function PriceListSettings() {
  const query = useQuery({
    queryKey: queryKeys.priceListItems,
    queryFn: async () => (await fetchJson(PRICE_LIST_PATH)).priceListItems,
  });
  const [dialog, setDialog] = useState(null);
  const openEditor = (item) => setDialog({ Component: PriceListItemDialog, item });
  const confirmDeletion = (item) => setDialog({ Component: DeleteItemDialog, item });

  const addButton = (
    <Button icon={Plus} onClick={() => openEditor(undefined)}>
      Add an item
    </Button>
  );

  return (
    <Card title="What workers can add to a quote or invoice" actions={addButton} isFlush>
      <QueryContent query={query} errorTitle="The price list couldn’t be loaded">
        {(items) =>
          items.length > 0 ? (
            <PriceListTable items={items} onEdit={openEditor} onDelete={confirmDeletion} />
          ) : (
            <EmptyState icon={Tags} title="No prices yet">
              Add your labor rates and common parts, so that workers pick them instead of typing.
            </EmptyState>
          )
        }
      </QueryContent>
      {dialog && <dialog.Component item={dialog.item} onClose={() => setDialog(null)} />}
    </Card>
  );
}
