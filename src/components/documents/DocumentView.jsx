import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Pill } from '@/components/ui/Pill';
import { convertQuote, copyContent, isConvertible } from '@/domain/documents/conversion';
import { getStateLabel, KIND_LABELS } from '@/domain/documents/labels';
import { createCustomerSnapshot, createIssuerSnapshot } from '@/domain/documents/snapshot';
import { isBillableStatus } from '@/domain/jobStatus';
import { useGoBack } from '@/hooks/useGoBack';
import { useJobActions } from '@/hooks/useJobActions';
import { createId } from '@/services/createId';
import { getSaveErrorMessage } from '@/services/sync/actionError';
import { showErrorToast } from '@/utils/toast';

import { DocumentPaper } from './DocumentPaper';
import { DocumentStatusRows } from './DocumentStatusRows';

/** Returns the label and the content of the draft that can be made from `document`, or null. */
function getDraftAction(job, document) {
  if (!isBillableStatus(job.status)) return null;
  if (isConvertible(document)) return { label: 'Convert to invoice', createContent: convertQuote };
  return document.state === 'draft' ? { label: 'Copy to a new draft', createContent: copyContent } : null;
}

/** Shows an issued document, or a draft that this worker cannot edit. */
export function DocumentView({ job, document, organization }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { saveDraftDocument } = useJobActions();
  const draftAction = getDraftAction(job, document);
  const isDraft = document.state === 'draft';

  async function createDraft() {
    const documentId = createId();
    try {
      await saveDraftDocument(job.id, { id: documentId, ...draftAction.createContent(document, createId) });
      navigation.replace('Document', { jobId: job.id, documentId });
    } catch (error) {
      showErrorToast(getSaveErrorMessage(error));
    }
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label="Done"
        variant={draftAction ? 'secondary' : 'primary'}
        onPress={goBack}
        className={draftAction ? '' : 'grow'}
      />
      {draftAction && <Button label={draftAction.label} onPress={createDraft} className="grow" />}
    </View>
  );
  return (
    <FormScreen
      title={KIND_LABELS[document.kind]}
      headerAccessory={<Pill {...getStateLabel(document)} />}
      background="background"
      footer={footer}
    >
      {isDraft && (
        <Banner
          tone="neutral"
          icon={Lock}
          title="Read-only"
          message={draftAction ? 'Another worker started this draft.' : 'This job was cancelled.'}
        />
      )}
      {document.originalNumber && (
        <Banner
          title={`The number is now ${document.number}`}
          message={`${document.originalNumber} was already taken. The office can find it by either number.`}
        />
      )}
      <DocumentPaper
        document={document}
        issuer={document.issuer ?? createIssuerSnapshot(organization)}
        customer={document.customer ?? createCustomerSnapshot(job)}
      />
      {!isDraft && <DocumentStatusRows job={job} document={document} />}
    </FormScreen>
  );
}
