import {
  formatLondonIso,
  MAX_NAME_LENGTH,
  OPEN_PAYMENT_STATES,
  type Account,
  type GetAccountRequest,
} from '@alight/core';

import type { RequestContext } from '../AccountDependencies';
import { getAccountDocument, readCards } from '../cards/accountCards';
import type { UserDocument } from '../database/documents';
import { describePayment } from '../payments/describePayment';

function writeProfile(
  { database, caller, country, getNow }: RequestContext,
  name: string,
): Promise<UserDocument> {
  const userReference = database.users.doc(caller.uid);
  const accountReference = database.accounts.doc(caller.uid);
  return database.runTransaction(async (transaction) => {
    const storedProfile = (await transaction.get(userReference)).data();
    const account = getAccountDocument(await transaction.get(accountReference));
    const profile = {
      email: caller.email ?? '',
      name: storedProfile?.name || name,
      createdAt: storedProfile?.createdAt ?? formatLondonIso(getNow()),
    };
    transaction.set(userReference, profile);
    transaction.set(accountReference, { region: country, ...account });
    return profile;
  });
}

/** Sign-up sets the display name after the first token exists, so it can arrive on a later call. */
async function getProfile(
  context: RequestContext,
  requestName: string | undefined,
): Promise<UserDocument> {
  const { database, caller } = context;
  const name = requestName || [...(caller.name ?? '')].slice(0, MAX_NAME_LENGTH).join('');
  const profile = (await database.users.doc(caller.uid).get()).data();
  return profile && (profile.name || !name) ? profile : writeProfile(context, name);
}

export async function getAccount(
  context: RequestContext,
  { name }: GetAccountRequest,
): Promise<Account> {
  const { database, caller, country } = context;
  const [profile, accountSnapshot, openPayments] = await Promise.all([
    getProfile(context, name),
    database.accounts.doc(caller.uid).get(),
    database.payments
      .where('userId', '==', caller.uid)
      .where('state', 'in', OPEN_PAYMENT_STATES)
      .orderBy('createdAtMs', 'desc')
      .get(),
  ]);
  const account = getAccountDocument(accountSnapshot);
  return {
    user: { ...profile, id: caller.uid, region: account.region ?? country },
    ...(await readCards(context, account.cards)),
    pendingPayments: openPayments.docs.map((payment) => describePayment(payment.data(), caller)),
  };
}
