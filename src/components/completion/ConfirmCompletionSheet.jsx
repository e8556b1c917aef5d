import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Sheet } from '@/components/ui/Sheet';
import { listInvoices } from '@/domain/documents/invoices';
import { useChangeStatus } from '@/hooks/useChangeStatus';
import { getSaveErrorMessage } from '@/services/sync/actionError';
import { showSuccessToast } from '@/utils/toast';

/** Returns the Document route's params for billing `job`, or null if it has been invoiced. */
function getInvoiceParams(job) {
  const invoices = listInvoices(job);
  const draftInvoice = invoices.find(({ state }) => state === 'draft');
  if (draftInvoice) return { jobId: job.id, documentId: draftInvoice.id };
  return invoices.length === 0 ? { jobId: job.id, kind: 'invoice' } : null;
}

export function ConfirmCompletionSheet({ job, onClose }) {
  const navigation = useNavigation();
  const changeStatus = useChangeStatus();
  const [saveError, setSaveError] = useState(null);
  const invoiceParams = getInvoiceParams(job);

  async function completeJob(onCompleted) {
    try {
      await changeStatus(job.id, 'completed');
    } catch (error) {
      return setSaveError(getSaveErrorMessage(error));
    }
    onClose();
    onCompleted();
  }

  const footer = (
    <>
      <ErrorLine message={saveError} />
      <Button label="Complete job" icon={Check} onPress={() => completeJob(() => showSuccessToast('Job completed'))} />
      {invoiceParams && (
        <Button
          label="Complete and invoice"
          icon={ReceiptText}
          variant="secondary"
          onPress={() => completeJob(() => navigation.navigate('Document', invoiceParams))}
        />
      )}
      <Button label="Not now" variant="plain" onPress={onClose} />
    </>
  );
  return (
    <Sheet
      isVisible
      title="Complete this job?"
      subtitle={`The fields, photos and signature for ${job.customerName} can’t be changed afterwards.`}
      footer={footer}
      onClose={onClose}
    />
  );
}
