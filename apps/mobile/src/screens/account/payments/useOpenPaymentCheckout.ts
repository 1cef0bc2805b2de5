import type { PaymentResponse } from '@alight/core';

import { releaseIdempotencyKey, setLastPaymentId } from '../../../stores/checkoutStore';
import { useOpenCheckout } from '../useOpenCheckout';

/** Returns a function that opens a payment's checkout page, if the payment is pending. */
export function useOpenPaymentCheckout(): (response: PaymentResponse) => void {
  const openCheckout = useOpenCheckout();

  return ({ payment, redirectUrl }) => {
    if (payment.state === 'pending' && redirectUrl) {
      // Once the user can pay this one, an identical purchase is a new payment and not a retry.
      releaseIdempotencyKey(payment);
      setLastPaymentId(payment.id);
      openCheckout(redirectUrl);
    }
  };
}
