import { useQueryClient } from '@tanstack/react-query';

import { useSingleFlightMutation } from './useSingleFlightMutation';

/** A mutation that stays pending until the queries under `invalidatedKey` are reloaded, then calls `onSuccess`. */
export function useApiMutation({ invalidatedKey, onSuccess, ...options }) {
  const queryClient = useQueryClient();
  return useSingleFlightMutation({
    ...options,
    onSuccess: async (response, variables) => {
      await queryClient.invalidateQueries({ queryKey: invalidatedKey });
      onSuccess?.(response?.data, variables);
    },
  });
}
