import type { AddStoredValueCardRequest, CardResponse } from '@alight/core';

import type { RequestContext } from '../AccountDependencies';
import { ForbiddenError } from '../http';
import { describeCard } from './accountCards';
import { findRegistrationConflict, readRegistration, writeRegistration } from './registration';
import { addVerificationFailure, verifyLastJourney } from './verification';

export async function addStoredValueCard(
  context: RequestContext,
  { cardNumber, label, lastJourneyStart }: AddStoredValueCardRequest,
): Promise<CardResponse> {
  const { database, caller } = context;
  const identity = { type: 'storedValue', identifier: cardNumber } as const;
  const now = context.getNow();

  const card = await database.runTransaction(async (transaction) => {
    const registration = await readRegistration(context, transaction, caller.uid, identity);
    const { account, ledger } = registration;
    const conflict = findRegistrationConflict(registration, now);
    if (conflict) {
      throw conflict;
    }
    if (!verifyLastJourney(ledger, lastJourneyStart, now)) {
      // Throwing here would roll back the record of the failure.
      transaction.set(database.ledgers.doc(ledger.id), addVerificationFailure(ledger, now));
      return undefined;
    }
    const last4 = cardNumber.slice(-4);
    const accountCard = writeRegistration(context, transaction, registration, { label, last4 });
    return describeCard(context, accountCard, ledger, account.cards.length);
  });

  if (!card) {
    throw new ForbiddenError(
      "lastJourneyStart does not match the card's last journey",
      'verificationFailed',
    );
  }
  return { card };
}
