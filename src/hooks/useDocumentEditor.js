import { useAdapters } from '@/contexts/ServicesContext';
import { KIND_LABELS } from '@/domain/documents/labels';
import { getSaveErrorMessage } from '@/services/sync/actionError';
import { showErrorToast, showSuccessToast } from '@/utils/toast';

import { useFormDraft } from './useFormDraft';
import { useGoBack } from './useGoBack';
import { useJobActions } from './useJobActions';

/**
 * Holds the editor's unsaved values and writes them as the document `documentId`. The values are the document's
 * content, and `lineForm`: the text in the line sheet, or null while that is closed.
 */
export function useDocumentEditor({ jobId, documentId, initialContent, isNew }) {
  const goBack = useGoBack();
  const actions = useJobActions();
  const { haptics } = useAdapters();
  const draft = useFormDraft({
    key: `document:${jobId}:${isNew ? 'new' : documentId}`,
    jobId,
    initialValues: { ...initialContent, lineForm: null },
  });
  const { kind, currency, lineItems, sourceQuoteId } = draft.values;
  const document = { id: documentId, kind, currency, lineItems, sourceQuoteId };

  async function writeAndClose(write, successMessage) {
    try {
      await write();
    } catch (error) {
      showErrorToast(getSaveErrorMessage(error));
      return;
    }
    await draft.finish();
    showSuccessToast(successMessage);
    goBack();
  }

  /** Rejects if the write fails. Otherwise the screen replaces the editor with the issued document. */
  async function issueDocument(recipientEmail) {
    const number = await actions.issueDocument(jobId, { ...document, recipientEmail });
    await draft.finish();
    haptics.playSuccess();
    showSuccessToast(`${KIND_LABELS[kind]} ${number} issued`);
  }

  return {
    draft,
    issueDocument,
    saveDraft: () => writeAndClose(() => actions.saveDraftDocument(jobId, document), 'Draft saved'),
    deleteDraft: () => writeAndClose(() => actions.deleteDraftDocument(jobId, documentId), 'Draft deleted'),
  };
}
