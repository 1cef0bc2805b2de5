import type { Payment, TravelcardSelection } from '@alight/core';
import uuid from 'react-native-uuid';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

/** What the user pays for. A `Payment` has the same fields. */
export interface Purchase extends Pick<Payment, 'cardId' | 'amountPence'> {
  travelcard: TravelcardSelection | null;
}

const checkoutStateSchema = z.object({
  /** By purchase id: the keys of the payment requests that have no definite answer yet. */
  idempotencyKeys: z.record(z.string(), z.string()),
  lastPaymentId: z.string().nullable(),
  pendingCardLinkId: z.string().nullable(),
});

const INITIAL_STATE = { idempotencyKeys: {}, lastPaymentId: null, pendingCardLinkId: null };

export const useCheckoutStore = createPersistedStore<z.infer<typeof checkoutStateSchema>>({
  name: 'checkout',
  version: 1,
  schema: checkoutStateSchema,
  initialState: INITIAL_STATE,
});

/** Two purchases have the same id exactly when their requests have the same body. */
export function getPurchaseId({ cardId, amountPence, travelcard }: Purchase): string {
  const terms = travelcard
    ? [travelcard.zones, travelcard.duration, travelcard.startDate]
    : [amountPence];
  return [cardId, ...terms].join(':');
}

/** Resolves to the purchase's existing key or a new one, after the key has reached storage. */
export async function acquireIdempotencyKey(purchase: Purchase): Promise<string> {
  const { idempotencyKeys } = useCheckoutStore.getState();
  const purchaseId = getPurchaseId(purchase);
  const idempotencyKey = idempotencyKeys[purchaseId] ?? uuid.v4();
  // The persist middleware's setState returns the promise of its storage write.
  await useCheckoutStore.setState({
    idempotencyKeys: { ...idempotencyKeys, [purchaseId]: idempotencyKey },
  });
  return idempotencyKey;
}

export function releaseIdempotencyKey(purchase: Purchase): void {
  const { [getPurchaseId(purchase)]: releasedKey, ...idempotencyKeys } =
    useCheckoutStore.getState().idempotencyKeys;
  useCheckoutStore.setState({ idempotencyKeys });
}

/** Returns true while a request for `purchase` has no definite answer, so a retry resumes it. */
export function useHasIdempotencyKey(purchase: Purchase): boolean {
  return useCheckoutStore((state) => getPurchaseId(purchase) in state.idempotencyKeys);
}

export function setLastPaymentId(lastPaymentId: string): void {
  useCheckoutStore.setState({ lastPaymentId });
}

export function setPendingCardLinkId(pendingCardLinkId: string | null): void {
  useCheckoutStore.setState({ pendingCardLinkId });
}

export function resetCheckoutStore(): void {
  useCheckoutStore.setState(INITIAL_STATE);
}
