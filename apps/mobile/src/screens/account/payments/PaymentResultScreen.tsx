import { MS_PER_SECOND } from '@alight/core';
import { useEffect } from 'react';

import { QueryStaleBanner } from '../../../components/QueryStaleBanner';
import type { ScreenProps } from '../../../navigation/types';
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

const CLOCK_INTERVAL_MS = 10 * MS_PER_SECOND;

/** Shows the state that the server reports. Nothing in the return link affects it. */
export function PaymentResultScreen({ route }: ScreenProps<'PaymentResult'>) {
  const lastPaymentId = useCheckoutStore((state) => state.lastPaymentId);
  const paymentId = route.params?.paymentId ?? lastPaymentId;

  return paymentId ? <PaymentResult paymentId={paymentId} /> : <PaymentNotFound />;
}

function PaymentResult({ paymentId }: { paymentId: string }) {
  const now = useNow(CLOCK_INTERVAL_MS);
  const paymentQuery = usePayment(paymentId);
  const response = findVisibleData(paymentQuery);
  const description = response && describePayment(response.payment, now);
  const state = response?.payment.state;

  useAnnouncement(description?.title);
  useEffect(() => {
    if (state === 'succeeded' || state === 'failed') {
      playHaptic(state === 'succeeded' ? 'success' : 'error');
    }
  }, [state]);

  if (hasErrorCode(paymentQuery.error, 'notFound')) {
    return <PaymentNotFound />;
  }
  if (!response || !description) {
    return (
      <Screen title="Payment">
        <AccountQueryFallback query={paymentQuery} errorTitle="We couldn't check this payment" />
      </Screen>
    );
  }

  return (
    <Screen footer={<PaymentActions response={response} />}>
      <QueryStaleBanner query={paymentQuery} />
      <EmptyState {...description} />
      <PaymentReceipt payment={response.payment} receivedAtMs={paymentQuery.dataUpdatedAt} />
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
