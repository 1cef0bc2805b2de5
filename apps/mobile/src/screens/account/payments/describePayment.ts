import { formatPence, isStillProcessing, type Instant, type Payment } from '@alight/core';

import type { Tone } from '../../../theme';
import type { IconName } from '../../../ui';
import { COLLECTION_MESSAGE } from '../cards/TravelcardSection';

interface PaymentDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function describePayment(payment: Payment, now: Instant): PaymentDescription {
  const amount = formatPence(payment.amountPence);
  const isTopUp = payment.kind === 'topUp';

  if (isStillProcessing(payment, now)) {
    return {
      icon: 'clock',
      tone: 'warning',
      title: 'Still processing',
      message:
        "This is taking longer than usual. You won't be charged twice, and your card updates when it finishes.",
    };
  }
  switch (payment.state) {
    case 'created':
    case 'pending':
      return {
        icon: 'clock',
        tone: 'primary',
        title: 'Payment pending',
        message: "If you've paid, this page updates in a moment. It's safe to leave it.",
      };
    case 'succeeded':
      return {
        icon: 'check',
        tone: 'success',
        title: isTopUp ? `${amount} added` : 'Travelcard bought',
        message: isTopUp ? 'Your card is ready to use.' : COLLECTION_MESSAGE,
      };
    case 'failed':
      return {
        icon: 'x',
        tone: 'error',
        title: 'Payment failed',
        message: "It was declined or not finished in time. You haven't been charged.",
      };
    case 'refunded':
      return {
        icon: 'corner-up-left',
        tone: 'neutral',
        title: `${amount} refunded`,
        message: `The ${isTopUp ? 'credit' : 'Travelcard'} has been taken off your card.`,
      };
  }
}
