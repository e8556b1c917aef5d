import { ReceiptText } from 'lucide-react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { queryKeys } from '@console/api/queryKeys';
import {
  createDocumentListParams,
  DOCUMENT_FILTER_NAMES,
  DocumentFilterBar,
} from '@console/components/billing/DocumentFilterBar';
import { DocumentTable } from '@console/components/billing/DocumentTable';
import { OutstandingSummary } from '@console/components/billing/OutstandingSummary';
import { Card, EmptyState, NoMatchesState, Page, Pagination, QueryContent } from '@console/components/ui';
import { usePagedQuery } from '@console/hooks/usePagedQuery';
import { useUrlFilters } from '@console/hooks/useUrlFilters';

export function BillingPage() {
  const { filters, hasFilters, updateFilters, clearFilters } = useUrlFilters(DOCUMENT_FILTER_NAMES);
  const { query, pagination } = usePagedQuery({
    path: '/dispatch/documents',
    params: createDocumentListParams({ ...filters, q: useDebouncedValue(filters.q) }),
    createQueryKey: queryKeys.documentList,
  });
  const showUnpaid = () => updateFilters({ q: '', show: 'unpaid' });

  function renderDocuments({ documents }) {
    if (documents.length > 0) return <DocumentTable documents={documents} />;
    if (hasFilters) return <NoMatchesState title="Nothing matches" onClear={clearFilters} />;
    return (
      <EmptyState icon={ReceiptText} title="No quotes or invoices yet">
        Workers write them on site. Each appears here once it is issued and the phone has synced.
      </EmptyState>
    );
  }

  return (
    <Page title="Billing" subtitle="Issued quotes and invoices, newest first.">
      {(query.data || query.isPending) && (
        <OutstandingSummary
          outstanding={query.data?.outstanding}
          onShowUnpaid={filters.show === 'unpaid' ? undefined : showUnpaid}
        />
      )}
      <Card isFlush>
        <DocumentFilterBar filters={filters} onChange={updateFilters} />
        <QueryContent query={query} errorTitle="Billing couldn’t be loaded">
          {renderDocuments}
        </QueryContent>
        <Pagination {...pagination} />
      </Card>
    </Page>
  );
}
