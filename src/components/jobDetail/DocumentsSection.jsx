import { useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { View } from 'react-native';

import { EMAIL_STATES } from '@/components/documents/emailStates';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { getDocumentTitle, getStateLabel } from '@/domain/documents/labels';
import { isBillableStatus } from '@/domain/jobStatus';
import { useFormatters } from '@/hooks/useFormatters';
import { useMoneyLocale } from '@/hooks/useMoneyLocale';
import { formatCount, joinDetails } from '@/utils/wording';

function DocumentRow({ document, onPress }) {
  const { formatDay } = useFormatters();
  const { formatAmount } = useMoneyLocale(document.currency);
  const emailState = EMAIL_STATES[document.emailState];
  const subtitle = joinDetails(
    document.issuedAt ? formatDay(document.issuedAt) : formatCount(document.lineItems.length, 'item'),
    document.originalNumber && `Was ${document.originalNumber}`,
    document.isPending ? 'Waiting to sync' : emailState?.label,
  );
  return (
    <ListRow
      title={getDocumentTitle(document)}
      subtitle={subtitle}
      subtitleColor={emailState?.color}
      trailing={
        <View className="max-w-[50%] items-end gap-1">
          <Text weight="semibold">{formatAmount(document.total)}</Text>
          <Pill {...getStateLabel(document)} />
        </View>
      }
      onPress={onPress}
    />
  );
}

/** Lists the job's quotes and invoices, oldest first. */
export function DocumentsSection({ job }) {
  const navigation = useNavigation();
  if (job.documents.length === 0) return null;

  const openDocument = (documentId) => navigation.navigate('Document', { jobId: job.id, documentId });
  // While there is a draft, DocumentsRow opens it instead of starting a document.
  const canStartAnother = isBillableStatus(job.status) && job.documents.some(({ state }) => state === 'draft');
  return (
    <View>
      <SectionLabel>Billing</SectionLabel>
      <RowGroup>
        {job.documents.map((document) => (
          <DocumentRow key={document.id} document={document} onPress={() => openDocument(document.id)} />
        ))}
        {canStartAnother && (
          <ListRow icon={CirclePlus} title="New quote or invoice" trailing={null} onPress={() => openDocument()} />
        )}
      </RowGroup>
    </View>
  );
}
