import { getWebhookAction } from '@alight/core';
import { z } from 'zod';

import type { AccountDependencies } from '../AccountDependencies';
import { settleCardLink } from '../cards/cardLinks';
import type { PaymentDocument } from '../database/documents';
import { NotFoundError } from '../http';
import { applyPaymentState } from './applyPaymentState';
import { getCheckout } from './checkouts';
import { checkoutStateSchema, providerRefSchema, type CheckoutState } from './PaymentGateway';

export const webhookSchema = z.object({
  providerRef: providerRefSchema,
  state: checkoutStateSchema,
});
export type Webhook = z.infer<typeof webhookSchema>;

async function settlePayment(
  dependencies: AccountDependencies,
  payment: PaymentDocument,
  state: CheckoutState,
): Promise<void> {
  const action = getWebhookAction(payment.state, state);
  if (action !== 'ignore') {
    const report = action === 'apply' ? { state } : await getCheckout(dependencies, payment.id);
    await applyPaymentState(dependencies, payment.id, report);
  }
}

export async function handleWebhook(
  dependencies: AccountDependencies,
  { providerRef, state }: Webhook,
): Promise<object> {
  const { payments, cardLinks } = dependencies.database;
  const [payment] = (await payments.where('providerRef', '==', providerRef).limit(1).get()).docs;
  if (payment) {
    await settlePayment(dependencies, payment.data(), state);
    return {};
  }
  const [cardLink] = (await cardLinks.where('providerRef', '==', providerRef).limit(1).get()).docs;
  if (cardLink) {
    await settleCardLink(dependencies, cardLink.id);
    return {};
  }
  // The gateway retries, which covers a webhook that arrives before providerRef is stored.
  throw new NotFoundError(`providerRef ${providerRef} matches no payment or card link`);
}
