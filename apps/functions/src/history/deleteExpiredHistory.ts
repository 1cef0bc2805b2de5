import type { AccountDependencies } from '../AccountDependencies';
import { processDocuments } from '../database/processDocuments';
import { getRetentionStartMs } from './retention';

/** Deletes the taps of each card removed 8 weeks ago, and unlinks its payments from the user. */
export function deleteExpiredHistory({ database, getNow }: AccountDependencies): Promise<void> {
  const expiredCards = database.removedCards
    .where('removedAtMs', '<=', getRetentionStartMs(getNow()))
    .orderBy('removedAtMs');

  return processDocuments(expiredCards, async (card) => {
    const [taps, payments] = await Promise.all([
      database.getTaps(card.data().ledgerId).where('cardId', '==', card.id).get(),
      database.payments.where('cardId', '==', card.id).get(),
    ]);
    const batch = database.createBatch();
    taps.forEach(({ ref }) => batch.delete(ref));
    payments.forEach(({ ref }) => batch.update(ref, { userId: null }));
    batch.delete(card.ref);
    await batch.commit();
  });
}
