import { formatLondonIso, type Payment } from '@alight/core';

import type { Caller } from '../AccountDependencies';
import type { PaymentDocument } from '../database/documents';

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
