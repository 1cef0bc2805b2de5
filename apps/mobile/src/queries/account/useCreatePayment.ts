import { createTopUp, createTravelcard, type ApiClient, type PaymentResponse } from '@alight/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../services/Services';
import {
  acquireIdempotencyKey,
  releaseIdempotencyKey,
  type Purchase,
} from '../../stores/checkoutStore';
import { isDefiniteRefusal } from './isDefiniteRefusal';
import { ACCOUNT_QUERY_NAMES } from './queryKeys';
import { useAccountApi } from './useAccountApi';
import { useAccountCache } from './useAccountCache';

async function requestPayment(
  api: ApiClient,
  purchase: Purchase,
  returnUrl: string,
): Promise<PaymentResponse> {
  const { cardId, amountPence, travelcard } = purchase;
  const request = { cardId, returnUrl, idempotencyKey: await acquireIdempotencyKey(purchase) };
  try {
    const response = travelcard
      ? await createTravelcard(api, { ...request, ...travelcard })
      : await createTopUp(api, { ...request, amountPence });
    releaseIdempotencyKey(purchase);
    return response;
  } catch (error) {
    if (isDefiniteRefusal(error)) {
      releaseIdempotencyKey(purchase);
    }
    throw error;
  }
}

export function useCreatePayment() {
  const api = useAccountApi();
  const { checkout } = useServices();
  const queryClient = useQueryClient();
  const { invalidateAccount } = useAccountCache();

  return useMutation({
    mutationFn: async (purchase: Purchase) => {
      const returnUrl = checkout.createReturnUrl('checkout-return');
      const response = await requestPayment(api, purchase, returnUrl);
      // The stored key of a lost response can belong to a checkout that has since expired.
      return response.payment.state === 'failed'
        ? requestPayment(api, purchase, returnUrl)
        : response;
    },
    onSuccess: (response) => {
      queryClient.setQueryData([ACCOUNT_QUERY_NAMES.payment, response.payment.id], response);
    },
    onSettled: invalidateAccount,
  });
}
