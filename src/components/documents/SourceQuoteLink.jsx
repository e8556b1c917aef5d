import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { convertQuote, isConvertible } from '@/domain/documents/conversion';
import { createId } from '@/services/createId';

/** Links an invoice to its quote. For an empty invoice it offers the job's newest unconverted quote. */
export function SourceQuoteLink({ documents, content, onConvert }) {
  const navigation = useNavigation();

  const sourceQuote = documents.find(({ id }) => id === content.sourceQuoteId);
  if (sourceQuote) {
    const showQuote = () => {
      if (navigation.isFocused()) navigation.push('Document', { jobId: sourceQuote.jobId, documentId: sourceQuote.id });
    };
    return (
      <RowGroup>
        <ListRow icon={Link} title={`From quote ${sourceQuote.number}`} onPress={showQuote} />
      </RowGroup>
    );
  }

  const convertibleQuote = documents.filter(isConvertible).pop();
  if (!convertibleQuote || content.kind !== 'invoice' || content.lineItems.length > 0) return null;
  return (
    <Banner
      tone="info"
      icon={FileText}
      title={`Quote ${convertibleQuote.number} isn’t invoiced yet`}
      actions={[{ label: 'Use its items', onPress: () => onConvert(convertQuote(convertibleQuote, createId)) }]}
    />
  );
}
