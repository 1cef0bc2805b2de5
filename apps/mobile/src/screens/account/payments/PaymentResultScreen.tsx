import { MS_PER_SECOND, type PaymentResponse } from '@alight/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { QueryStaleBanner } from '../../../components/QueryStaleBanner';
import type { ScreenProps } from '../../../navigation/types';
import { useAccount } from '../../../queries/account/useAccount';
import { usePayment } from '../../../queries/account/usePayment';
import { useNow } from '../../../queries/useNow';
import { useCheckoutStore } from '../../../stores/checkoutStore';
import { EmptyState, playHaptic, Screen, useAnnouncement } from '../../../ui';
import { AccountQueryFallback, findVisibleData } from '../AccountQueryFallback';
import { hasErrorCode } from '../describeAccountError';
import { useOpenAccountTab } from '../useOpenAccountTab';
import { describePayment } from './describePayment';
import { PaymentActions } from './PaymentActions';
import { PaymentReceipt } from './PaymentReceipt';
import { PaymentSkeleton } from './PaymentSkeleton';

const CLOCK_INTERVAL_MS = 10 * MS_PER_SECOND;

/** Shows the state that the server reports. Nothing in the return link affects it. */
export function PaymentResultScreen({ route }: ScreenProps<'PaymentResult'>) {
  const lastPaymentId = useCheckoutStore((state) => state.lastPaymentId);
  const paymentId = route.params?.paymentId ?? lastPaymentId;

  return paymentId ? <PaymentLoader paymentId={paymentId} /> : <PaymentNotFound />;
}

function PaymentLoader({ paymentId }: { paymentId: string }) {
  const paymentQuery = usePayment(paymentId);
  const response = findVisibleData(paymentQuery);

  if (hasErrorCode(paymentQuery.error, 'notFound')) {
    return <PaymentNotFound />;
  }
  return response ? (
    <PaymentResult response={response} paymentQuery={paymentQuery} />
  ) : (
    <Screen title="Payment">
      <AccountQueryFallback
        query={paymentQuery}
        errorTitle="We couldn't check this payment"
        skeleton={<PaymentSkeleton />}
      />
    </Screen>
  );
}

interface PaymentResultProps {
  response: PaymentResponse;
  paymentQuery: UseQueryResult<PaymentResponse>;
}

function PaymentResult({ response, paymentQuery }: PaymentResultProps) {
  const now = useNow(CLOCK_INTERVAL_MS);
  const accountQuery = useAccount();
  const { payment } = response;
  const { cardId, kind, state } = payment;
  const card = accountQuery.data?.cards.find(({ id }) => id === cardId);
  // An account that was received before the outcome can still hold the old balance.
  const hasNewBalance =
    kind === 'topUp' &&
    state === 'succeeded' &&
    accountQuery.dataUpdatedAt >= paymentQuery.dataUpdatedAt;
  const newBalancePence = hasNewBalance ? (card?.balancePence ?? undefined) : undefined;
  const description = describePayment(payment, newBalancePence, now);

  useAnnouncement(description.title);
  useEffect(() => {
    if (state === 'succeeded' || state === 'failed') {
      playHaptic(state === 'succeeded' ? 'success' : 'error');
    }
  }, [state]);

  return (
    <Screen hasHeader={false} footer={<PaymentActions response={response} />}>
      <EmptyState {...description} />
      <QueryStaleBanner query={paymentQuery} />
      <PaymentReceipt payment={payment} card={card} newBalancePence={newBalancePence} />
    </Screen>
  );
}

function PaymentNotFound() {
  const openAccountTab = useOpenAccountTab();

  return (
    <Screen title="Payment">
      <EmptyState
        icon="search"
        title="We couldn't find that payment"
        message="Each card's history lists its payments."
        action={{ label: 'See your cards', onPress: openAccountTab }}
      />
    </Screen>
  );
}
