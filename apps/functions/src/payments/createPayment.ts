import {
  getTravelcardEndDate,
  getTravelcardPrice,
  listTravelcardStartDates,
  MAX_TRAVELCARD_ADVANCE_DAYS,
  type PaymentResponse,
  type TopUpRequest,
  type TravelcardRequest,
} from '@alight/core';
import { v5 as createNameBasedUuid } from 'uuid';

import type { RequestContext } from '../AccountDependencies';
import { getAccountCard, getAccountDocument } from '../cards/accountCards';
import { getDocument } from '../database/Database';
import type { Order, PaymentDocument } from '../database/documents';
import { ConflictError, ValidationError } from '../http';
import { applyPaymentState } from './applyPaymentState';
import { getPaymentGateway, getReturnUrl } from './checkouts';
import { describePayment } from './describePayment';
import { addReservation, findOrderConflict } from './orders';

/** Payment ids derive from this value; changing it would let a retry create a second payment. */
const PAYMENT_ID_NAMESPACE = '7d0f6c1e-52b4-4a3b-9c58-3e1a9f0b6d27';

type PaymentRequest = TopUpRequest | TravelcardRequest;

function createOrder(request: PaymentRequest, now: Date): Order {
  if ('amountPence' in request) {
    return { amountPence: request.amountPence, travelcard: null };
  }
  const { zones, duration, startDate } = request;
  if (!listTravelcardStartDates(now).includes(startDate)) {
    throw new ValidationError(
      `startDate must be 0 to ${MAX_TRAVELCARD_ADVANCE_DAYS} days from today, received ${startDate}`,
      'invalidStartDate',
    );
  }
  const endDate = getTravelcardEndDate(startDate, duration);
  return {
    amountPence: getTravelcardPrice(request),
    travelcard: { zones, duration, startDate, endDate },
  };
}

function getRequestFingerprint({
  idempotencyKey,
  returnUrl,
  ...parameters
}: PaymentRequest): string {
  return JSON.stringify(parameters, Object.keys(parameters).sort());
}

/** Returns the payment of the request's idempotency key, and creates it on first use. */
function reservePayment(
  { database, caller, getNow }: RequestContext,
  request: PaymentRequest,
): Promise<PaymentDocument> {
  const { cardId, idempotencyKey } = request;
  const id = createNameBasedUuid(
    JSON.stringify([caller.uid, idempotencyKey]),
    PAYMENT_ID_NAMESPACE,
  );
  const requestFingerprint = getRequestFingerprint(request);

  return database.runTransaction(async (transaction) => {
    const storedPayment = (await transaction.get(database.payments.doc(id))).data();
    if (storedPayment) {
      if (storedPayment.requestFingerprint !== requestFingerprint) {
        throw new ConflictError(
          'idempotencyKey was already used with a different body',
          'idempotencyKeyReused',
        );
      }
      return storedPayment;
    }

    const account = getAccountDocument(await transaction.get(database.accounts.doc(caller.uid)));
    const { ledgerId } = getAccountCard(account, cardId);
    const ledger = getDocument(await transaction.get(database.ledgers.doc(ledgerId)));
    if (ledger.type !== 'storedValue') {
      throw new ValidationError(
        `cardId must be a storedValue card, received a ${ledger.type} card`,
      );
    }
    const order = createOrder(request, getNow());
    const conflict = findOrderConflict(ledger, order);
    if (conflict) {
      throw conflict;
    }

    const payment: PaymentDocument = {
      ...order,
      id,
      userId: caller.uid,
      cardId,
      ledgerId,
      state: 'created',
      providerRef: null,
      redirectUrl: null,
      requestFingerprint,
      createdAtMs: getNow().getTime(),
    };
    transaction.create(database.payments.doc(id), payment);
    transaction.set(database.ledgers.doc(ledgerId), addReservation(ledger, payment));
    return payment;
  });
}

/**
 * Handles createTopUp and createTravelcard: reserve, open the checkout, record it. Each step is
 * idempotent, so a retry with the same key resumes after a failure of any of them.
 */
export async function createPayment(
  context: RequestContext,
  request: PaymentRequest,
): Promise<PaymentResponse> {
  const gateway = getPaymentGateway(context);
  const returnUrl = getReturnUrl(context, request.returnUrl);

  let payment = await reservePayment(context, request);
  if (payment.state === 'created') {
    const { id, amountPence, travelcard } = payment;
    const checkout = await gateway.createCheckout(id, {
      purpose: 'payment',
      amountPence,
      description: travelcard ? `Travelcard, zones ${travelcard.zones}` : 'Pay as you go top-up',
      returnUrl,
    });
    payment = await applyPaymentState(context, id, checkout);
  }
  return { payment: describePayment(payment, context.caller), redirectUrl: payment.redirectUrl };
}
