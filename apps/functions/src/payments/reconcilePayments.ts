import { MS_PER_MINUTE, OPEN_PAYMENT_STATES } from '@alight/core';

import type { AccountDependencies } from '../AccountDependencies';
import { processDocuments } from '../database/processDocuments';
import { applyPaymentState } from './applyPaymentState';
import { getPaymentGateway } from './checkouts';

const STALE_AFTER_MS = 5 * MS_PER_MINUTE;

/** Applies the gateway's state to every stale open payment, so that a lost webhook loses nothing. */
export function reconcilePayments(dependencies: AccountDependencies): Promise<void> {
  const stalePayments = dependencies.database.payments
    .where('state', 'in', OPEN_PAYMENT_STATES)
    .where('createdAtMs', '<=', dependencies.getNow().getTime() - STALE_AFTER_MS)
    .orderBy('createdAtMs');

  return processDocuments(stalePayments, async (snapshot) => {
    const { id, state } = snapshot.data();
    const checkout = await getPaymentGateway(dependencies).findCheckout(id);
    if (!checkout && state === 'pending') {
      throw new Error(`gateway has no checkout for pending payment ${id}`);
    }
    await applyPaymentState(dependencies, id, checkout ?? { state: 'failed' });
  });
}
