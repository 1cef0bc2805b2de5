import type { PaymentResponse } from '@alight/core';

import type { RequestContext } from '../AccountDependencies';
import { NotFoundError } from '../http';
import { describePayment } from './describePayment';

export async function getPayment(
  { database, caller }: RequestContext,
  { paymentId }: { paymentId: string },
): Promise<PaymentResponse> {
  const payment = (await database.payments.doc(paymentId).get()).data();
  if (payment?.userId !== caller.uid) {
    throw new NotFoundError(`paymentId ${paymentId} is not a payment of this account`);
  }
  return { payment: describePayment(payment, caller), redirectUrl: payment.redirectUrl };
}
