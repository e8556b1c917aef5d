import { Mail } from 'lucide-react';
import { useState } from 'react';

import { getEmailError } from '@/domain/jobDetails';
import { isBlank } from '@/domain/text';
import { apiClient } from '@console/api/client';
import { queryKeys } from '@console/api/queryKeys';
import { Button, Card, FormDialog, showToast, TextInput } from '@console/components/ui';
import { useApiMutation } from '@console/hooks/useApiMutation';
import { useForm } from '@console/hooks/useForm';
import { useOrganization } from '@console/hooks/useOrganization';
import { joinClasses } from '@console/utils/joinClasses';

function describeEmailState({ emailState, recipientEmail }) {
  const descriptions = {
    queued: `Sending to ${recipientEmail}…`,
    sent: `Sent to ${recipientEmail}.`,
    failed: `It could not be sent to ${recipientEmail}. Check the address and send it again.`,
  };
  return descriptions[emailState] ?? 'Not emailed.';
}

function SendEmailDialog({ document, onClose }) {
  const form = useForm({
    savedValues: { recipientEmail: document.recipientEmail ?? document.customer.email ?? '' },
    parseValues: ({ recipientEmail }) => ({
      body: { recipientEmail: recipientEmail.trim() },
      errors: { recipientEmail: isBlank(recipientEmail) ? 'Enter an email address.' : getEmailError(recipientEmail) },
    }),
    mutation: useApiMutation({
      mutationFn: ({ body }) => apiClient.post(`/dispatch/documents/${document.id}/emails`, body),
      invalidatedKey: queryKeys.documents,
      onSuccess: ({ number, recipientEmail }) => {
        showToast(`${number} is on its way to ${recipientEmail}.`);
        onClose();
      },
    }),
  });

  return (
    <FormDialog title={`Email ${document.number}`} size="sm" submitLabel="Send" onClose={onClose} {...form.formProps}>
      <TextInput label="Send to" type="email" autoComplete="off" {...form.getInputProps('recipientEmail')} />
    </FormDialog>
  );
}

export function EmailCard({ document }) {
  const { canSendEmail } = useOrganization();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <Card title="Email">
      <p role="status" className={joinClasses('break-words', document.emailState === 'failed' && 'text-danger')}>
        {describeEmailState(document)}
      </p>
      {canSendEmail ? (
        <Button variant="secondary" icon={Mail} className="mt-4" onClick={() => setIsDialogOpen(true)}>
          {document.emailState ? 'Send again' : 'Send by email'}
        </Button>
      ) : (
        <p className="mt-1 text-muted">Email is not set up on this server. Print it or save it as a PDF instead.</p>
      )}
      {isDialogOpen && <SendEmailDialog document={document} onClose={() => setIsDialogOpen(false)} />}
    </Card>
  );
}
