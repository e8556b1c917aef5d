import { useQuery } from '@tanstack/react-query';
import { ClipboardList, Flag, Printer } from 'lucide-react';
import { Link, useParams } from 'react-router';

import { getDocumentTitle } from '@/domain/documents/labels';
import { fetchJson } from '@console/api/client';
import { getErrorStatus } from '@console/api/errors';
import { queryKeys } from '@console/api/queryKeys';
import { DocumentSheet } from '@console/components/billing/DocumentSheet';
import { DocumentStatePill } from '@console/components/billing/DocumentStatePill';
import { EmailCard } from '@console/components/billing/EmailCard';
import { PaymentCard } from '@console/components/billing/PaymentCard';
import { Banner, Button, Card, Page, QueryContent } from '@console/components/ui';

import { NotFoundPage } from './NotFoundPage';

const BACK_LINK = { to: '/billing', label: 'Billing' };

function DocumentNotices({ document: { state, needsReview, originalNumber, sourceQuoteId } }) {
  return (
    <>
      {state === 'draft' && <Banner tone="info">This is a draft. The worker can still change it on the phone.</Banner>}
      {needsReview && (
        <Banner icon={Flag}>
          <strong>Check this.</strong> Its draft had already been deleted, or issued with other content. Open the job to
          see whether the customer was billed twice.
        </Banner>
      )}
      {originalNumber && (
        <Banner tone="info">
          The customer saw this as {originalNumber}. That number was taken, so it was corrected. A search finds it by
          either.
        </Banner>
      )}
      {sourceQuoteId && (
        <Banner tone="info">
          Made from a quote.{' '}
          <Link to={`/billing/${sourceQuoteId}`} className="text-link">
            Open the quote
          </Link>
        </Banner>
      )}
    </>
  );
}

function DocumentView({ document }) {
  const actions = (
    <>
      <Button variant="surface" icon={ClipboardList} to={`/jobs/${document.jobId}`}>
        Open job
      </Button>
      <Button icon={Printer} onClick={() => window.print()}>
        Print
      </Button>
    </>
  );

  return (
    <Page
      title={getDocumentTitle(document)}
      badge={<DocumentStatePill document={document} />}
      backLink={BACK_LINK}
      actions={actions}
    >
      <div className="grid items-start gap-4 lg:grid-cols-[1fr_22rem] print:!mt-0 print:block">
        <DocumentSheet document={document} />
        <div className="min-w-0 space-y-4 max-lg:order-first print:hidden">
          <DocumentNotices document={document} />
          {document.paymentState && <PaymentCard document={document} />}
          {document.state !== 'draft' && <EmailCard document={document} />}
        </div>
      </div>
    </Page>
  );
}

export function DocumentPage() {
  const { id } = useParams();
  const query = useQuery({
    queryKey: queryKeys.document(id),
    queryFn: () => fetchJson(`/dispatch/documents/${encodeURIComponent(id)}`),
  });

  if (getErrorStatus(query.error) === 404) return <NotFoundPage />;
  if (query.data) return <DocumentView key={id} document={query.data} />;
  return (
    <Page title="Document" backLink={BACK_LINK}>
      <Card isFlush>
        <QueryContent query={query} errorTitle="The document couldn’t be loaded" />
      </Card>
    </Page>
  );
}
