import { formatCount } from '@/utils/wording';
import { apiClient } from '@console/api/client';
import { getErrorStatus } from '@console/api/errors';
import { queryKeys } from '@console/api/queryKeys';
import { ConfirmDialog, FormDialog, Select, showToast, TextInput } from '@console/components/ui';
import { useApiMutation } from '@console/hooks/useApiMutation';
import { useForm } from '@console/hooks/useForm';
import { getPasswordError, getRequiredTextError } from '@console/utils/inputErrors';

import { PasswordInput } from './PasswordInput';

const ROLE_OPTIONS = [
  { value: 'worker', label: 'Worker: uses the phone app' },
  { value: 'dispatcher', label: 'Dispatcher: uses this console' },
];

const getNameError = (displayName) => getRequiredTextError(displayName, 'Enter their name.');

function useAccountMutation({ mutationFn, getMessage, onClose }) {
  return useApiMutation({
    mutationFn,
    invalidatedKey: queryKeys.workers,
    onSuccess: (account) => {
      showToast(getMessage(account));
      onClose();
    },
  });
}

export function NewAccountDialog({ onClose }) {
  const mutation = useAccountMutation({
    mutationFn: ({ body }) => apiClient.post('/dispatch/workers', body),
    getMessage: ({ displayName, username }) => `${displayName} can now sign in as ${username}.`,
    onClose,
  });
  const form = useForm({
    savedValues: { displayName: '', username: '', password: '', role: 'worker' },
    parseValues: (values) => ({
      body: values,
      errors: {
        displayName: getNameError(values.displayName),
        username: getRequiredTextError(values.username, 'Choose a username.'),
        password: getPasswordError(values.password),
      },
    }),
    mutation,
  });
  const isUsernameTaken = getErrorStatus(mutation.error) === 409;

  return (
    <FormDialog
      title="Add a person"
      submitLabel="Create account"
      onClose={onClose}
      {...form.formProps}
      {...(isUsernameTaken && { error: null })}
    >
      <TextInput label="Name" autoComplete="off" {...form.getInputProps('displayName')} />
      <Select label="Role" options={ROLE_OPTIONS} {...form.getInputProps('role')} />
      <TextInput
        label="Username"
        autoComplete="off"
        autoCapitalize="none"
        spellCheck={false}
        {...form.getInputProps('username')}
        {...(isUsernameTaken && { error: 'That username is taken. Choose another.' })}
      />
      <PasswordInput label="Password" {...form.getInputProps('password')} />
    </FormDialog>
  );
}

export function RenameDialog({ account, onClose }) {
  const form = useForm({
    savedValues: { displayName: account.displayName },
    parseValues: (values) => ({ body: values, errors: { displayName: getNameError(values.displayName) } }),
    mutation: useAccountMutation({
      mutationFn: ({ body }) => apiClient.patch(`/dispatch/workers/${account.id}`, body),
      getMessage: () => 'Name changed.',
      onClose,
    }),
  });

  return (
    <FormDialog title="Change name" size="sm" submitLabel="Save" onClose={onClose} {...form.formProps}>
      <TextInput label="Name" autoComplete="off" {...form.getInputProps('displayName')} />
    </FormDialog>
  );
}

export function ResetPasswordDialog({ account, onClose }) {
  const form = useForm({
    savedValues: { password: '' },
    parseValues: (values) => ({ body: values, errors: { password: getPasswordError(values.password) } }),
    mutation: useAccountMutation({
      mutationFn: ({ body }) => apiClient.put(`/dispatch/workers/${account.id}/password`, body),
      getMessage: () => `The password of ${account.displayName} was reset.`,
      onClose,
    }),
  });

  return (
    <FormDialog title="Reset password" submitLabel="Reset password" onClose={onClose} {...form.formProps}>
      <p className="break-words text-muted">
        {account.displayName} will be signed out everywhere.
        {account.role === 'worker' && ' Work that is waiting on their phone is kept, and syncs when they sign in.'}
      </p>
      <PasswordInput label="New password" {...form.getInputProps('password')} />
    </FormDialog>
  );
}

export function DeactivateDialog({ account, onClose }) {
  const mutation = useAccountMutation({
    mutationFn: () => apiClient.patch(`/dispatch/workers/${account.id}`, { isActive: false }),
    getMessage: () => `${account.displayName} was deactivated.`,
    onClose,
  });

  return (
    <ConfirmDialog
      title={`Deactivate ${account.displayName}?`}
      confirmLabel="Deactivate"
      isDestructive
      isPending={mutation.isPending}
      error={mutation.error}
      onConfirm={mutation.mutate}
      onClose={onClose}
    >
      They are signed out at once and cannot sign in until you reactivate them. Their history stays.
      {account.role === 'worker' && ' Their open jobs stay with them until you reassign those.'}
      {account.pendingCount > 0 && (
        <strong className="mt-2 block text-primary">
          Their phone has {formatCount(account.pendingCount, 'change')} waiting, which cannot sync while they are
          deactivated.
        </strong>
      )}
    </ConfirmDialog>
  );
}
