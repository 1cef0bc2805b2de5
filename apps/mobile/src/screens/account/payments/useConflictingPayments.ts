import type { Payment } from '@alight/core';

import { getPurchaseId, useHasIdempotencyKey, type Purchase } from '../../../stores/checkoutStore';

/**
 * Returns the pending payments that count against `purchase`. A retry after a lost response reuses
 * its idempotency key, so the payment that the first attempt created is not one of them.
 */
export function useConflictingPayments(purchase: Purchase, pendingPayments: Payment[]): Payment[] {
  const purchaseId = getPurchaseId(purchase);
  const isRetry = useHasIdempotencyKey(purchase);

  return pendingPayments.filter((payment) => !isRetry || getPurchaseId(payment) !== purchaseId);
}
