import { formatLondonIso, type Payment, type PaymentResponse } from '@alight/core';

import type { Caller, RequestContext } from '../AccountDependencies';
import type { PaymentDocument } from '../database/documents';
import { NotFoundError } from '../http';

export function describePayment(payment: PaymentDocument, owner: Caller): Payment {
  const { id, cardId, amountPence, state, providerRef, travelcard } = payment;
  return {
    id,
    userId: owner.uid,
    cardId,
    kind: travelcard ? 'travelcard' : 'topUp',
    amountPence,
    state,
    providerRef,
    travelcard,
    createdAt: formatLondonIso(payment.createdAtMs),
  };
}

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
