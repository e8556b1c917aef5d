import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { ListRow } from '@/components/ui/ListRow';
import { useAdapters } from '@/contexts/ServicesContext';
import { useAccount } from '@/contexts/SessionContext';
import { getDocumentTitle } from '@/domain/documents/labels';
import { isBillableStatus } from '@/domain/jobStatus';
import { formatMoney } from '@/domain/money';
import { joinDetails } from '@/utils/wording';

const TITLE = 'Quotes and invoices';

/** Continues the worker's newest draft, or starts a document. */
export function DocumentsRow({ job }) {
  const navigation = useNavigation();
  const { worker } = useAccount();
  const { languageTag } = useAdapters().locale.getLocale();

  if (!isBillableStatus(job.status)) {
    return <ListRow icon={ReceiptText} title={TITLE} subtitle="A cancelled job can’t be billed" />;
  }

  const draft = job.documents.filter(({ state, authorId }) => state === 'draft' && authorId === worker.id).pop();
  const prompt = job.documents.length > 0 ? 'Create another' : 'None yet';
  return (
    <ListRow
      icon={ReceiptText}
      title={TITLE}
      subtitle={
        draft ? joinDetails(getDocumentTitle(draft), formatMoney(draft.total, draft.currency, languageTag)) : prompt
      }
      onPress={() => navigation.navigate('Document', { jobId: job.id, documentId: draft?.id })}
    />
  );
}
