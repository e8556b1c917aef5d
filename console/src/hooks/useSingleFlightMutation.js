import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

/**
 * A mutation whose `mutate` does nothing while an earlier call is pending. `isPending` alone cannot stop a double
 * click, because it changes only with a later render.
 */
export function useSingleFlightMutation(options) {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });

  function mutate(variables, callbacks) {
    if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(variables, callbacks);
  }

  return { ...mutation, mutate };
}
