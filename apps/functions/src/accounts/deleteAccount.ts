import type { RequestContext } from '../AccountDependencies';
import { getDocument } from '../database/Database';
import { ConflictError } from '../http';

/** Releases every card number, with its balance, and deletes the profile, all or nothing. */
async function releaseCards({ database, caller, getNow }: RequestContext): Promise<void> {
  const ownedLedgers = await database.ledgers.where('owner.userId', '==', caller.uid).get();
  await database.runTransaction(async (transaction) => {
    const snapshots = await Promise.all(ownedLedgers.docs.map(({ ref }) => transaction.get(ref)));
    for (const { id: ledgerId, owner, reservations } of snapshots.map(getDocument)) {
      if (owner?.userId !== caller.uid) {
        continue;
      }
      if (reservations.length > 0) {
        throw new ConflictError(`cardId ${owner.cardId} has a pending payment`, 'paymentPending');
      }
      const removedAtMs = owner.removedAtMs ?? getNow().getTime();
      transaction.update(database.ledgers.doc(ledgerId), { owner: null });
      transaction.set(database.removedCards.doc(owner.cardId), {
        userId: null,
        ledgerId,
        removedAtMs,
      });
    }
    transaction.delete(database.accounts.doc(caller.uid));
    transaction.delete(database.users.doc(caller.uid));
  });
}

async function deleteUserReferences({ database, caller }: RequestContext): Promise<void> {
  const [payments, removedCards, cardLinks] = await Promise.all([
    database.payments.where('userId', '==', caller.uid).get(),
    database.removedCards.where('userId', '==', caller.uid).get(),
    database.cardLinks.where('userId', '==', caller.uid).get(),
  ]);
  const batch = database.createBatch();
  payments.forEach(({ ref }) => batch.update(ref, { userId: null }));
  removedCards.forEach(({ ref }) => batch.update(ref, { userId: null }));
  cardLinks.forEach(({ ref }) => batch.delete(ref));
  await batch.commit();
}

/** The Auth user is deleted last, so that the caller can retry after a failure of any step. */
export async function deleteAccount(context: RequestContext): Promise<object> {
  await releaseCards(context);
  await deleteUserReferences(context);
  await context.auth.deleteUser(context.caller.uid);
  return {};
}
