import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react';

import { useSingleFlightMutation } from './useSingleFlightMutation';

test('a call is ignored only while an earlier one is pending', async () => {
  const queryClient = new QueryClient();
  const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  const sentValues = [];
  const mutationFn = async (value) => sentValues.push(value);
  const { result } = renderHook(() => useSingleFlightMutation({ mutationFn }), { wrapper });

  act(() => {
    result.current.mutate('first');
    result.current.mutate('ignored');
  });
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  act(() => result.current.mutate('second'));

  await waitFor(() => expect(sentValues).toEqual(['first', 'second']));
});
