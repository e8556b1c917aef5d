import { formatCount } from '@/utils/wording';
import { Button, Card, Skeleton } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';
import { useOrganization } from '@console/hooks/useOrganization';

/** `outstanding` has a total per currency, and is undefined while it loads. */
export function OutstandingSummary({ outstanding, onShowUnpaid }) {
  const { currency: organizationCurrency } = useOrganization();
  const { formatMoney } = useFormatters();
  const hasUnpaidInvoices = outstanding?.length > 0;
  const totals = hasUnpaidInvoices ? outstanding : [{ currency: organizationCurrency, total: 0, invoiceCount: 0 }];

  return (
    <Card>
      <div className="flex flex-wrap items-center justify-between gap-4">
        <div role="group" aria-label="Outstanding">
          <h2 className="section-label">Outstanding</h2>
          {outstanding ? (
            <div className="mt-1 flex flex-wrap gap-x-10 gap-y-2">
              {totals.map(({ currency, total, invoiceCount }) => (
                <p key={currency}>
                  <span className="block text-3xl font-bold tracking-tight">{formatMoney(total, currency)}</span>
                  <span className="text-muted">{formatCount(invoiceCount, 'unpaid invoice')}</span>
                </p>
              ))}
            </div>
          ) : (
            <Skeleton className="mt-1 h-14 w-44" />
          )}
        </div>
        {hasUnpaidInvoices && onShowUnpaid && (
          <Button variant="secondary" onClick={onShowUnpaid}>
            Show unpaid
          </Button>
        )}
      </div>
    </Card>
  );
}
