import { paymentStateSchema } from '@alight/core';
import { z } from 'zod';

export const providerRefSchema = z.string().min(1).max(200);

export const checkoutStateSchema = paymentStateSchema.exclude(['created']);
export type CheckoutState = z.infer<typeof checkoutStateSchema>;

export const checkoutSchema = z.object({
  providerRef: providerRefSchema,
  redirectUrl: z.url({ protocol: /^https?$/ }),
  state: checkoutStateSchema,
  /** The verified bank card of a succeeded cardLink checkout. */
  card: z.object({ fingerprint: z.string().min(1), last4: z.string().length(4) }).nullish(),
});
export type Checkout = z.infer<typeof checkoutSchema>;

export interface CheckoutRequest {
  purpose: 'payment' | 'cardLink';
  amountPence: number;
  /** Shown to the payer. */
  description: string;
  returnUrl: string;
}

/** A hosted checkout. `reference` is our id for it, and every method is idempotent on that id. */
export interface PaymentGateway {
  createCheckout(reference: string, request: CheckoutRequest): Promise<Checkout>;
  findCheckout(reference: string): Promise<Checkout | undefined>;
  /** Refunds a succeeded checkout in full, and resolves once the refund is final. */
  refundCheckout(reference: string): Promise<void>;
}
