import { canAdvancePayment, MS_PER_MINUTE } from '@alight/core';
import { GrpcStatus, type CollectionReference, type Firestore } from 'firebase-admin/firestore';

import { NotFoundError } from '../../apps/functions/src/http';
import type { Webhook } from '../../apps/functions/src/payments/handleWebhook';
import type {
  Checkout,
  CheckoutRequest,
  CheckoutState,
  PaymentGateway,
} from '../../apps/functions/src/payments/PaymentGateway';

const CHECKOUT_LIFETIME_MS = 30 * MS_PER_MINUTE;

export interface FakeCheckout extends Checkout, CheckoutRequest {
  expiresAtMs: number;
}

interface FakePaymentGatewayOptions {
  firestore: Firestore;
  checkoutPageUrl: string;
  getNow: () => Date;
  deliverWebhook: (webhook: Webhook) => Promise<unknown>;
}

function getProviderRef(reference: string): string {
  return `checkout-${reference}`;
}

/** Keeps its checkouts in Firestore, because the emulator runs each function in its own process. */
export class FakePaymentGateway implements PaymentGateway {
  private readonly checkouts: CollectionReference<FakeCheckout>;

  constructor(private readonly options: FakePaymentGatewayOptions) {
    this.checkouts = options.firestore.collection(
      'fakeCheckouts',
    ) as CollectionReference<FakeCheckout>;
  }

  async createCheckout(reference: string, request: CheckoutRequest): Promise<Checkout> {
    const { checkoutPageUrl, getNow } = this.options;
    const providerRef = getProviderRef(reference);
    const last4 = reference.replace(/\D/g, '').padEnd(4, '0').slice(0, 4);
    // In the emulator, concurrent transactions on one document wait seconds for a lock.
    await this.checkouts
      .doc(providerRef)
      .create({
        ...request,
        providerRef,
        redirectUrl: `${checkoutPageUrl}?providerRef=${providerRef}`,
        state: 'pending',
        expiresAtMs: getNow().getTime() + CHECKOUT_LIFETIME_MS,
        card: request.purpose === 'cardLink' ? { fingerprint: reference, last4 } : null,
      })
      .catch((error: { code?: number }) => {
        if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
      });
    return this.applyExpiry(await this.getCheckoutByProviderRef(providerRef));
  }

  async findCheckout(reference: string): Promise<FakeCheckout | undefined> {
    const checkout = (await this.checkouts.doc(getProviderRef(reference)).get()).data();
    return checkout && this.applyExpiry(checkout);
  }

  refundCheckout(reference: string): Promise<void> {
    return this.setCheckoutState(getProviderRef(reference), 'refunded');
  }

  async getCheckoutByProviderRef(providerRef: string): Promise<FakeCheckout> {
    const checkout = (await this.checkouts.doc(providerRef).get()).data();
    if (!checkout) {
      throw new NotFoundError(`providerRef ${providerRef} matches no checkout`);
    }
    return checkout;
  }

  /** Chooses the bank card that the payer presents. By default each checkout gets a new one. */
  async setCheckoutCard(providerRef: string, card: Checkout['card']): Promise<void> {
    await this.checkouts.doc(providerRef).update({ card });
  }

  /** Changes a checkout without a webhook. As the protocol requires, states only move forwards. */
  async setCheckoutState(providerRef: string, state: CheckoutState): Promise<void> {
    await this.options.firestore.runTransaction(async (transaction) => {
      const checkout = (await transaction.get(this.checkouts.doc(providerRef))).data();
      if (checkout && canAdvancePayment(checkout.state, state)) {
        transaction.update(this.checkouts.doc(providerRef), { state });
      }
    });
  }

  /** Delivers a webhook for state even if the checkout is past it, like a delayed delivery. */
  async completeCheckout(providerRef: string, state: CheckoutState): Promise<void> {
    await this.getCheckoutByProviderRef(providerRef);
    await this.setCheckoutState(providerRef, state);
    await this.options.deliverWebhook({ providerRef, state });
  }

  private applyExpiry(checkout: FakeCheckout): FakeCheckout {
    const hasExpired =
      checkout.state === 'pending' && this.options.getNow().getTime() >= checkout.expiresAtMs;
    return hasExpired ? { ...checkout, state: 'failed' } : checkout;
  }
}
