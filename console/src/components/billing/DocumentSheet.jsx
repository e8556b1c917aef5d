import { formatAddress } from '@/domain/address';
import { CUSTOMER_LABELS, getStateLabel, KIND_LABELS } from '@/domain/documents/labels';
import { createIssuerSnapshot } from '@/domain/documents/snapshot';
import { useFormatters } from '@console/hooks/useFormatters';
import { useOrganization } from '@console/hooks/useOrganization';
import { joinClasses } from '@console/utils/joinClasses';

import { LineItemTable } from './LineItemTable';

// Paper is black on white whatever the screen's color scheme.
const PRINT_CLASSES = 'print:bg-white print:p-0 print:[&_*]:!border-black/40 print:[&_*]:!text-black';

function DetailLines({ lines }) {
  return <p className="whitespace-pre-line text-muted">{lines.filter(Boolean).join('\n')}</p>;
}

function DocumentHeading({ document }) {
  const { formatDate } = useFormatters();
  const { kind, number, originalNumber, issuedAt, paymentState } = document;
  const hasStamp = !issuedAt || paymentState === 'paid' || paymentState === 'void';

  return (
    <div className="shrink-0 text-right">
      <h2 className="text-3xl font-bold tracking-tight">{KIND_LABELS[kind]}</h2>
      <p className="font-semibold">{number}</p>
      <DetailLines
        lines={[issuedAt && `Issued ${formatDate(issuedAt)}`, originalNumber && `First issued as ${originalNumber}`]}
      />
      {hasStamp && (
        <p className="mt-2 inline-block rounded-lg border-2 border-primary px-3 py-0.5 font-bold uppercase tracking-widest">
          {getStateLabel(document).label}
        </p>
      )}
    </div>
  );
}

/** The document as the customer gets it, and the only part of its page that is printed. */
export function DocumentSheet({ document }) {
  const organization = useOrganization();
  // Only an issued document has snapshots.
  const issuer = document.issuer ?? createIssuerSnapshot(organization);
  const { customer, kind } = document;

  return (
    <article
      className={joinClasses(
        'min-w-0 space-y-10 rounded-card bg-surface p-5 [overflow-wrap:anywhere] sm:p-12',
        PRINT_CLASSES,
      )}
    >
      <div className="flex items-start justify-between gap-8">
        <div>
          <p className="text-xl font-bold">{issuer.name}</p>
          <DetailLines lines={[issuer.address, issuer.phone, issuer.taxId && `Tax ID ${issuer.taxId}`]} />
        </div>
        <DocumentHeading document={document} />
      </div>
      {customer && (
        <div>
          <h3 className="section-label mb-1">{CUSTOMER_LABELS[kind]}</h3>
          <p className="text-base font-bold">{customer.name}</p>
          <DetailLines lines={[formatAddress(customer), customer.phone, customer.email]} />
        </div>
      )}
      <LineItemTable document={document} />
      {kind === 'invoice' && issuer.paymentTerms && (
        <div className="break-inside-avoid">
          <h3 className="section-label mb-1">Payment terms</h3>
          <p className="whitespace-pre-line">{issuer.paymentTerms}</p>
        </div>
      )}
      {issuer.footer && <DetailLines lines={[issuer.footer]} />}
    </article>
  );
}
