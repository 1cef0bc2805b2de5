import { fetchPayment, isPaymentOpen, isStillProcessing, type Payment } from '@alight/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { ACCOUNT_QUERY_NAMES } from './queryKeys';
import { useAccountApi } from './useAccountApi';
import { useAccountCache } from './useAccountCache';

const POLL_INTERVAL_MS = 2_500;
const STILL_PROCESSING_POLL_INTERVAL_MS = 15_000;

function getPollInterval(payment: Payment | undefined): number | false {
  if (!payment || !isPaymentOpen(payment.state)) {
    return false;
  }
  return isStillProcessing(payment, Date.now())
    ? STILL_PROCESSING_POLL_INTERVAL_MS
    : POLL_INTERVAL_MS;
}

/** Polls the payment until the server reports its outcome. */
export function usePayment(paymentId: string) {
  const api = useAccountApi();
  const { invalidateAccount } = useAccountCache();

  return useQuery({
    queryKey: [ACCOUNT_QUERY_NAMES.payment, paymentId],
    queryFn: async () => {
      const response = await fetchPayment(api, paymentId);
      if (!isPaymentOpen(response.payment.state)) {
        invalidateAccount();
      }
      return response;
    },
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => getPollInterval(state.data?.payment),
  });
}
