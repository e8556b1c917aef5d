import { useState } from 'react';

import { Checkbox } from '@/components/ui/Checkbox';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { TextField } from '@/components/ui/TextField';
import { getEmailError } from '@/domain/jobDetails';
import { isBlank } from '@/domain/text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getSaveErrorMessage } from '@/services/sync/actionError';

/** The one confirmation before a document becomes final. `onIssue` takes the recipient's address, or null. */
export function IssueSheet({ kind, total, job, canSendEmail, onIssue, onClose }) {
  const isOnline = useIsOnline();
  const [shouldEmail, setShouldEmail] = useState(canSendEmail && Boolean(job.contactEmail));
  const [email, setEmail] = useState(job.contactEmail ?? '');
  const [emailError, setEmailError] = useState(null);
  const [saveError, setSaveError] = useState(null);

  async function confirmIssue() {
    const addressError = isBlank(email) ? 'Enter the address to send it to.' : getEmailError(email);
    if (shouldEmail && addressError) {
      setEmailError(addressError);
      return;
    }
    try {
      await onIssue(shouldEmail ? email.trim() : null);
    } catch (error) {
      setSaveError(getSaveErrorMessage(error));
    }
  }

  function changeEmail(text) {
    setEmail(text);
    setEmailError(null);
  }

  return (
    <ConfirmSheet
      isVisible
      title={`Issue this ${kind} for ${total}?`}
      message={`It’s made out to ${job.customerName}, gets its number now, and can’t be changed afterwards.`}
      confirmLabel={shouldEmail ? 'Issue and email' : `Issue ${kind}`}
      cancelLabel="Keep editing"
      onConfirm={confirmIssue}
      onClose={onClose}
    >
      {canSendEmail && <Checkbox label="Email it to the customer" isChecked={shouldEmail} onChange={setShouldEmail} />}
      {shouldEmail && (
        <TextField
          label="Customer’s email"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={!job.contactEmail}
          value={email}
          error={emailError}
          hint={isOnline ? null : 'It’s sent once you’re back online.'}
          onChangeText={changeEmail}
        />
      )}
      <ErrorLine message={saveError} />
    </ConfirmSheet>
  );
}
