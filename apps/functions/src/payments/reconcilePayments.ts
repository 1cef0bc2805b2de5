import { MS_PER_MINUTE, OPEN_PAYMENT_STATES } from '@alight/core';
import type { Query } from 'firebase-admin/firestore';

import type { AccountDependencies } from '../AccountDependencies';
import { settleCardLink } from '../cards/cardLinks';
import type { PaymentDocument } from '../database/documents';
import { processDocuments } from '../database/processDocuments';
import { applyPaymentState } from './applyPaymentState';
import { getPaymentGateway } from './checkouts';

const STALE_AFTER_MS = 5 * MS_PER_MINUTE;

async function reconcilePayment(
  dependencies: AccountDependencies,
  { id, state }: PaymentDocument,
): Promise<void> {
  const checkout = await getPaymentGateway(dependencies).findCheckout(id);
  if (!checkout && state === 'pending') {
    throw new Error(`gateway has no checkout for pending payment ${id}`);
  }
  await applyPaymentState(dependencies, id, checkout ?? { state: 'failed' });
}

/** Applies the gateway's state to every stale payment and card link, in case a webhook was lost. */
export async function reconcilePayments(dependencies: AccountDependencies): Promise<void> {
  const { payments, cardLinks } = dependencies.database;
  const staleBeforeMs = dependencies.getNow().getTime() - STALE_AFTER_MS;
  const selectStaleDocuments = <T>(collection: Query<T>) =>
    collection
      .where('state', 'in', OPEN_PAYMENT_STATES)
      .where('createdAtMs', '<=', staleBeforeMs)
      .orderBy('createdAtMs');

  try {
    await processDocuments(selectStaleDocuments(payments), (payment) =>
      reconcilePayment(dependencies, payment.data()),
    );
  } finally {
    await processDocuments(selectStaleDocuments(cardLinks), ({ id }) =>
      settleCardLink(dependencies, id),
    );
  }
}
