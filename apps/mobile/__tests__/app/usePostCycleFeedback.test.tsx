import { TransportError } from '@alight/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createQueryClient } from '../../src/queries/queryClient';
import { usePostCycleFeedback } from '../../src/queries/usePostCycleFeedback';
import { ServicesContext } from '../../src/services/Services';

test('a retry sends the idempotency key of the first attempt', async () => {
  const postJson = jest.fn().mockRejectedValueOnce(new TransportError('timeout', 'response lost'));
  const queryClient = createQueryClient({ mutations: { gcTime: Infinity } });
  const { result } = renderHook(usePostCycleFeedback, {
    wrapper: ({ children }) => (
      <ServicesContext value={{ api: { postJson } }}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  act(() => result.current.mutate({ rating: 2 }));
  await waitFor(() => expect(result.current.isError).toBe(true));

  act(() => result.current.mutate({ rating: 2 }));
  await waitFor(() => expect(result.current.isSuccess).toBe(true));

  const keys = postJson.mock.calls.map(([, body]) => body.idempotencyKey);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
