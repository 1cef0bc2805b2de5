// A contactless card is linked through a zero-amount checkout, so its number stays at the gateway.
import { randomUUID } from 'node:crypto';

import {
  cardLinkSchema,
  MS_PER_DAY,
  type CardLinkResponse,
  type LinkContactlessCardRequest,
} from '@alight/core';

import type { AccountDependencies, RequestContext } from '../AccountDependencies';
import { getDocument } from '../database/Database';
import type { CardLinkDocument } from '../database/documents';
import { NotFoundError } from '../http';
import { getCheckout, getPaymentGateway, getReturnUrl } from '../payments/checkouts';
import { findRegistrationConflict, readRegistration, writeRegistration } from './registration';

const CARD_LINK_TTL_MS = 7 * MS_PER_DAY;

function describeCardLink(cardLink: CardLinkDocument): CardLinkResponse {
  return { cardLink: cardLinkSchema.parse(cardLink), redirectUrl: cardLink.redirectUrl };
}

export async function startCardLink(
  context: RequestContext,
  { label = '', returnUrl }: LinkContactlessCardRequest,
): Promise<CardLinkResponse> {
  const id = randomUUID();
  const { providerRef, redirectUrl } = await getPaymentGateway(context).createCheckout(id, {
    purpose: 'cardLink',
    amountPence: 0,
    description: 'Link a contactless card',
    returnUrl: getReturnUrl(context, returnUrl),
  });
  const createdAtMs = context.getNow().getTime();
  const cardLink: CardLinkDocument = {
    id,
    userId: context.caller.uid,
    label,
    providerRef,
    redirectUrl,
    state: 'pending',
    cardId: null,
    errorCode: null,
    createdAtMs,
    expiresAt: new Date(createdAtMs + CARD_LINK_TTL_MS),
  };
  await context.database.cardLinks.doc(id).create(cardLink);
  return describeCardLink(cardLink);
}

export async function getCardLink(
  { database, caller }: RequestContext,
  { cardLinkId }: { cardLinkId: string },
): Promise<CardLinkResponse> {
  const cardLink = (await database.cardLinks.doc(cardLinkId).get()).data();
  if (cardLink?.userId !== caller.uid) {
    throw new NotFoundError(`cardLinkId ${cardLinkId} is not a card link of this account`);
  }
  return describeCardLink(cardLink);
}

/** Applies the outcome that the gateway holds for a card link. Repeating it changes nothing. */
export async function settleCardLink(
  dependencies: AccountDependencies,
  cardLinkId: string,
): Promise<void> {
  const { database, getNow } = dependencies;
  const { state, card } = await getCheckout(dependencies, cardLinkId);
  if (state === 'pending') {
    return;
  }
  const reference = database.cardLinks.doc(cardLinkId);

  await database.runTransaction(async (transaction) => {
    const { userId, label, state: linkState } = getDocument(await transaction.get(reference));
    if (linkState !== 'pending') {
      return;
    }
    if (state !== 'succeeded' || !card) {
      transaction.update(reference, { state: 'failed' });
      return;
    }
    const identity = { type: 'contactless', identifier: card.fingerprint } as const;
    const registration = await readRegistration(dependencies, transaction, userId, identity);
    const conflict = findRegistrationConflict(registration, getNow());
    if (conflict) {
      transaction.update(reference, { state: 'failed', errorCode: conflict.code });
      return;
    }
    const { id } = writeRegistration(dependencies, transaction, registration, {
      label,
      last4: card.last4,
    });
    transaction.update(reference, { state: 'succeeded', cardId: id });
  });
}
