import {
  addCardRequestSchema,
  cycleFeedbackRequestSchema,
  getAccountRequestSchema,
  getCardLinkRequestSchema,
  getPaymentRequestSchema,
  historyRequestSchema,
  removeCardRequestSchema,
  renameCardRequestSchema,
  reorderCardsRequestSchema,
  topUpRequestSchema,
  travelcardRequestSchema,
} from '@alight/core';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import type { AccountDependencies, Caller } from './AccountDependencies';
import { deleteAccount } from './accounts/deleteAccount';
import { getAccount } from './accounts/getAccount';
import { addStoredValueCard } from './cards/addStoredValueCard';
import { getCardLink, startCardLink } from './cards/cardLinks';
import { removeCard, renameCard, reorderCards } from './cards/editCards';
import { setCardStatus, setCardStatusRequestSchema } from './cards/setCardStatus';
import { postCycleFeedback } from './feedback/postCycleFeedback';
import { deleteExpiredHistory } from './history/deleteExpiredHistory';
import { getHistory } from './history/getHistory';
import {
  authenticateOperator,
  authenticateOptionalUser,
  authenticateUser,
  skipAuthentication,
} from './http/authentication';
import { createRequestHandler, type Endpoint } from './http/createRequestHandler';
import { createPayment } from './payments/createPayment';
import { getPayment } from './payments/getPayment';
import { handleWebhook, webhookSchema } from './payments/handleWebhook';
import { reconcilePayments } from './payments/reconcilePayments';
import { authenticateGateway } from './payments/webhookSignature';
import { recordTaps } from './taps/recordTaps';
import { MAX_RECORD_TAPS_BODY_BYTES, recordTapsRequestSchema } from './taps/recordTapsRequest';

/** The operator and the gateway each call on behalf of every user. */
const SERVICE_REQUESTS_PER_MINUTE = 60_000;

export function createAccountFunctions(
  dependencies: AccountDependencies,
  options: { region: string; secrets: string[] },
) {
  function createFunction<C extends Caller | undefined, Body>(endpoint: Endpoint<C, Body>) {
    return onRequest(options, createRequestHandler(dependencies, endpoint));
  }

  function createUserFunction<Body>(
    schema: z.ZodType<Body>,
    handleRequest: Endpoint<Caller, Body>['handleRequest'],
  ) {
    return createFunction({ authenticateRequest: authenticateUser, schema, handleRequest });
  }

  return {
    getAccount: createUserFunction(getAccountRequestSchema, getAccount),
    deleteAccount: createUserFunction(z.object({}), deleteAccount),
    getCardLink: createUserFunction(getCardLinkRequestSchema, getCardLink),
    reorderCards: createUserFunction(reorderCardsRequestSchema, reorderCards),
    renameCard: createUserFunction(renameCardRequestSchema, renameCard),
    removeCard: createUserFunction(removeCardRequestSchema, removeCard),
    createTopUp: createUserFunction(topUpRequestSchema, createPayment),
    createTravelcard: createUserFunction(travelcardRequestSchema, createPayment),
    getPayment: createUserFunction(getPaymentRequestSchema, getPayment),
    history: createUserFunction(historyRequestSchema, getHistory),
    addCard: createFunction({
      authenticateRequest: authenticateUser,
      schema: addCardRequestSchema,
      handleRequest: (context, body) =>
        body.type === 'storedValue'
          ? addStoredValueCard(context, body)
          : startCardLink(context, body),
      requestsPerMinute: 30,
    }),
    getRegion: createFunction({
      authenticateRequest: skipAuthentication,
      schema: z.object({}),
      handleRequest: ({ country }) => ({ region: country }),
      // Many phones share one address of a mobile network.
      requestsPerMinute: 6000,
    }),
    postCycleFeedback: createFunction({
      authenticateRequest: authenticateOptionalUser,
      schema: cycleFeedbackRequestSchema,
      handleRequest: postCycleFeedback,
      requestsPerMinute: 10,
    }),
    paymentWebhook: createFunction({
      authenticateRequest: authenticateGateway,
      schema: webhookSchema,
      handleRequest: handleWebhook,
      requestsPerMinute: SERVICE_REQUESTS_PER_MINUTE,
    }),
    recordTaps: createFunction({
      authenticateRequest: authenticateOperator,
      schema: recordTapsRequestSchema,
      handleRequest: recordTaps,
      requestsPerMinute: SERVICE_REQUESTS_PER_MINUTE,
      maxBodyBytes: MAX_RECORD_TAPS_BODY_BYTES,
    }),
    setCardStatus: createFunction({
      authenticateRequest: authenticateOperator,
      schema: setCardStatusRequestSchema,
      handleRequest: setCardStatus,
      requestsPerMinute: SERVICE_REQUESTS_PER_MINUTE,
    }),
    reconcilePayments: onSchedule(
      { ...options, schedule: 'every 5 minutes', timeoutSeconds: 240 },
      () => reconcilePayments(dependencies),
    ),
    deleteExpiredHistory: onSchedule(
      { ...options, schedule: 'every 60 minutes', timeoutSeconds: 540 },
      () => deleteExpiredHistory(dependencies),
    ),
  };
}
