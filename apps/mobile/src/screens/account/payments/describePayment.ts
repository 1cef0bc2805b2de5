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

function describeBalance(balancePence = 0): string {
  return balancePence < 0
    ? `You still owe ${formatPence(-balancePence)}. Top up again before you travel.`
    : 'Your card is ready to use.';
}

export function describePayment(
  payment: Payment,
  newBalancePence: number | undefined,
  now: Instant,
): PaymentDescription {
  const amount = formatPence(payment.amountPence);
  const isTopUp = payment.kind === 'topUp';

  if (payment.state === 'pending' && isStillProcessing(payment, now)) {
    return {
      icon: 'clock',
      tone: 'warning',
      title: 'Still processing',
      message: "This is taking longer than usual. You won't be charged twice.",
    };
  }
  switch (payment.state) {
    case 'created':
      return {
        icon: 'pause',
        tone: 'warning',
        title: 'Payment not started',
        message: "The checkout didn't open, so you haven't been charged.",
      };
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
        message: isTopUp ? describeBalance(newBalancePence) : COLLECTION_MESSAGE,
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
        message: `The money is going back to your bank, so this ${isTopUp ? 'top-up' : 'Travelcard'} is not on your card.`,
      };
  }
}
