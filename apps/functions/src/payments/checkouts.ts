import { DEFAULT_CHECKOUT_RETURN_URL } from '@alight/core';

import type { AccountDependencies } from '../AccountDependencies';
import { UnavailableError, ValidationError } from '../http';
import type { Checkout, PaymentGateway } from './PaymentGateway';

/** Without webhookSecret no outcome could be received, so no checkout is opened either. */
export function getPaymentGateway({
  paymentGateway,
  secrets,
}: AccountDependencies): PaymentGateway {
  if (!paymentGateway || !secrets.webhookSecret) {
    throw new UnavailableError(
      'PAYMENT_GATEWAY_URL, PAYMENT_GATEWAY_KEY or PAYMENT_WEBHOOK_SECRET is not set',
      'paymentsUnavailable',
    );
  }
  return paymentGateway;
}

export async function getCheckout(
  dependencies: AccountDependencies,
  reference: string,
): Promise<Checkout> {
  const checkout = await getPaymentGateway(dependencies).findCheckout(reference);
  if (!checkout) {
    throw new Error(`gateway has no checkout for reference ${reference}`);
  }
  return checkout;
}

/** Restricts the protocol, so that the gateway's page cannot be made to redirect to a website. */
export function getReturnUrl(
  { returnUrlProtocols }: AccountDependencies,
  returnUrl = DEFAULT_CHECKOUT_RETURN_URL,
): string {
  const { protocol } = new URL(returnUrl);
  if (!returnUrlProtocols.includes(protocol)) {
    throw new ValidationError(
      `returnUrl protocol must be ${returnUrlProtocols.join(' or ')}, received ${protocol}`,
    );
  }
  return returnUrl;
}
