import { canAdvancePayment, getPaymentEffect, isPaymentOpen } from '@alight/core';

import type { AccountDependencies } from '../AccountDependencies';
import { getDocument } from '../database/Database';
import type { LedgerDocument, PaymentDocument } from '../database/documents';
import { repriceTaps } from '../taps/repriceTaps';
import { getPaymentGateway } from './checkouts';
import { creditPayment, findOrderConflict, removeReservation, reversePayment } from './orders';
import type { Checkout } from './PaymentGateway';

type GatewayReport = Pick<Checkout, 'state'> & Partial<Checkout>;

function canCreditPayment(ledger: LedgerDocument, payment: PaymentDocument): boolean {
  return ledger.owner?.userId === payment.userId && !findOrderConflict(ledger, payment);
}

/** Moves the payment and its money together. Returns undefined if the card cannot take a credit. */
function writePaymentState(
  { database, getNow }: AccountDependencies,
  paymentId: string,
  report: GatewayReport,
): Promise<PaymentDocument | undefined> {
  const paymentReference = database.payments.doc(paymentId);
  return database.runTransaction(async (transaction) => {
    const stored = getDocument(await transaction.get(paymentReference));
    const payment = {
      ...stored,
      state: canAdvancePayment(stored.state, report.state) ? report.state : stored.state,
      providerRef: report.providerRef ?? stored.providerRef,
      redirectUrl: report.redirectUrl ?? stored.redirectUrl,
    };
    const hasAdvanced = payment.state !== stored.state;

    if (hasAdvanced && !isPaymentOpen(payment.state)) {
      const ledgerReference = database.ledgers.doc(payment.ledgerId);
      let ledger = removeReservation(getDocument(await transaction.get(ledgerReference)), payment);
      const effect = getPaymentEffect(stored.state, payment.state);
      if (effect === 'credit') {
        if (!canCreditPayment(ledger, payment)) {
          return undefined;
        }
        ledger = creditPayment(ledger, payment);
        if (payment.travelcard) {
          // Refunds the rides that were charged between the payment and its delayed webhook.
          const earliestMs = payment.createdAtMs;
          ledger = await repriceTaps(database, transaction, ledger, { earliestMs });
        }
      } else if (effect === 'reverse') {
        ledger = reversePayment(ledger, payment, getNow());
      }
      transaction.set(ledgerReference, ledger);
    }
    if (hasAdvanced || payment.providerRef !== stored.providerRef) {
      transaction.set(paymentReference, payment);
    }
    return payment;
  });
}

/**
 * Applies what the gateway reports about a payment. It is idempotent, and ignores a state older
 * than the stored one.
 *
 * A failure releases the payment's reservation, so a later success can find the card full, blocked
 * or under another owner. That charge is refunded.
 */
export async function applyPaymentState(
  dependencies: AccountDependencies,
  paymentId: string,
  report: GatewayReport,
): Promise<PaymentDocument> {
  const payment = await writePaymentState(dependencies, paymentId, report);
  if (payment) {
    return payment;
  }
  await getPaymentGateway(dependencies).refundCheckout(paymentId);
  return applyPaymentState(dependencies, paymentId, { ...report, state: 'refunded' });
}
