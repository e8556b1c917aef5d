import { useMutation, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '@console/api/client';
import { getErrorMessage, getErrorStatus } from '@console/api/errors';
import { queryKeys } from '@console/api/queryKeys';

const SIGN_IN_MESSAGES_BY_STATUS = {
  401: 'The username or password is wrong.',
  403: 'This is a field worker’s account. Sign in with it in the phone app.',
  429: 'Too many attempts. Wait 15 minutes, then try again.',
};

export function useSignIn() {
  const queryClient = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (credentials) => (await apiClient.post('/auth/session', credentials)).data,
    onSuccess: (session) => queryClient.setQueryData(queryKeys.session, session),
    gcTime: 0,
  });
  const errorMessage = error && (SIGN_IN_MESSAGES_BY_STATUS[getErrorStatus(error)] ?? getErrorMessage(error));
  return { signIn: mutate, isPending, errorMessage };
}

export function useSignOut() {
  return useMutation({
    mutationFn: () => apiClient.delete('/auth/session'),
    // Loading a new document discards every cached record of the account.
    onSuccess: () => location.assign('/'),
  });
}
