import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { findLinkedDocument } from '@/domain/documents/conversion';
import { getDocumentTitle } from '@/domain/documents/labels';

import { EMAIL_STATES } from './emailStates';

function EmailRow({ document }) {
  const { icon, label, color, advice } = EMAIL_STATES[document.emailState];
  const subtitle = [document.recipientEmail, advice].filter(Boolean).join('\n');
  return <ListRow icon={icon} title={label} subtitle={subtitle} color={color} />;
}

/** What the worker needs to know about an issued document, apart from what the customer reads. */
export function DocumentStatusRows({ job, document }) {
  const navigation = useNavigation();
  const linkedDocument = findLinkedDocument(job.documents, document);

  function showLinkedDocument() {
    const { routes, index } = navigation.getState();
    const isPreviousScreen = routes[index - 1]?.params?.documentId === linkedDocument.id;
    if (isPreviousScreen) navigation.goBack();
    else navigation.replace('Document', { jobId: job.id, documentId: linkedDocument.id });
  }

  return (
    <RowGroup>
      {linkedDocument && (
        <ListRow
          icon={Link}
          title={getDocumentTitle(linkedDocument)}
          subtitle={document.kind === 'quote' ? 'Made from this quote' : 'The quote for this invoice'}
          onPress={showLinkedDocument}
        />
      )}
      {document.emailState && <EmailRow document={document} />}
      {document.isPending && (
        <ListRow icon={CloudUpload} title="Waiting to sync" subtitle="It’s final, and saved on this phone." />
      )}
      <ListRow
        icon={Lock}
        title="Read-only"
        subtitle={`An issued ${document.kind} can’t be changed.${document.needsReview ? ' The office will review this one.' : ''}`}
      />
    </RowGroup>
  );
}
