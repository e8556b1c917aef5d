import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';

import { DocumentEditor } from '@/components/documents/DocumentEditor';
import { DocumentView } from '@/components/documents/DocumentView';
import { JobGuard } from '@/components/job/JobGuard';
import { JobUnavailable } from '@/components/job/JobUnavailable';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScreen } from '@/components/ui/FormScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccount } from '@/contexts/SessionContext';
import { isBillableStatus } from '@/domain/jobStatus';
import { useOrganizationData } from '@/hooks/useOrganizationData';
import { createId } from '@/services/createId';

const TITLE = 'Quotes and invoices';

function Placeholder({ children }) {
  return (
    <FormScreen title={TITLE} background="background">
      {children}
    </FormScreen>
  );
}

function DocumentContent({ job, documentId: requestedId, kind = 'invoice' }) {
  const { worker } = useAccount();
  const { organization, priceListItems } = useOrganizationData();
  const [documentId] = useState(() => requestedId ?? createId());
  const storedDocument = job.documents.find(({ id }) => id === documentId);
  // If a sync deletes an open draft, the editor stays, so that the worker's input is not lost.
  const [openedDocument, setOpenedDocument] = useState(storedDocument);
  if (requestedId && storedDocument && !openedDocument) setOpenedDocument(storedDocument);
  const document = storedDocument ?? openedDocument;

  if (!organization) {
    return (
      <Placeholder>
        <Skeleton />
      </Placeholder>
    );
  }
  if (requestedId && !document) {
    return (
      <Placeholder>
        <EmptyState icon={FileX} title="This draft was deleted" message="Close this screen to start a new one." />
      </Placeholder>
    );
  }

  const isBillable = isBillableStatus(job.status);
  const isOwnDraft = document?.state === 'draft' && document.authorId === worker.id;
  if (document && !(isOwnDraft && isBillable)) {
    return <DocumentView job={job} document={document} organization={organization} />;
  }
  if (!isBillable) {
    return (
      <Placeholder>
        <JobUnavailable reason={job.status} />
      </Placeholder>
    );
  }
  return (
    <DocumentEditor
      job={job}
      documentId={documentId}
      savedDraft={requestedId ? document : undefined}
      defaultKind={kind}
      organization={organization}
      priceListItems={priceListItems}
    />
  );
}

/** Edits a new document or the worker's own draft, and shows every other document read-only. */
export function DocumentScreen({ route }) {
  const { jobId, documentId, kind } = route.params;
  return (
    <JobGuard jobId={jobId} title={TITLE} isStatusAllowed={() => true} isStatusEditable={isBillableStatus}>
      {(job) => <DocumentContent key={`${jobId}:${documentId}`} job={job} documentId={documentId} kind={kind} />}
    </JobGuard>
  );
}
