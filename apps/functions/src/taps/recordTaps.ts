import { getEpochMs, MAX_HISTORY_DAYS, MS_PER_MINUTE } from '@alight/core';

import type { AccountDependencies } from '../AccountDependencies';
import { readLedger } from '../cards/ledger';
import { getRetentionStartMs } from '../history/retention';
import { ValidationError } from '../http';
import type { RecordTapsRequest, ReportedTap } from './recordTapsRequest';
import { repriceTaps } from './repriceTaps';

const MAX_CLOCK_SKEW_MS = 5 * MS_PER_MINUTE;

/** An older tap may have been deleted with its history, and would then be charged twice. */
function assertTapTimes(taps: ReportedTap[], now: Date): void {
  taps.forEach(({ at }, tapIndex) => {
    const atMs = getEpochMs(at);
    if (atMs < getRetentionStartMs(now) || atMs > now.getTime() + MAX_CLOCK_SKEW_MS) {
      throw new ValidationError(
        `taps.${tapIndex}.at: must be within the past ${MAX_HISTORY_DAYS} days, received ${at}`,
      );
    }
  });
}

/** Prices and debits one card's taps. A tap id that the card already has is ignored. */
export function recordTaps(
  dependencies: AccountDependencies,
  { card, taps }: RecordTapsRequest,
): Promise<{ recordedCount: number }> {
  const { database, getNow } = dependencies;
  assertTapTimes(taps, getNow());
  const uniqueTaps = [...new Map(taps.map((tap) => [tap.id, tap])).values()];

  return database.runTransaction(async (transaction) => {
    const storedLedger = await readLedger(dependencies, transaction, card);
    const collection = database.getTaps(storedLedger.id);
    const snapshots = await transaction.getAll(...uniqueTaps.map(({ id }) => collection.doc(id)));
    const newTaps = uniqueTaps.filter((_, tapIndex) => !snapshots[tapIndex]!.exists);
    if (newTaps.length > 0) {
      const earliestMs = Math.min(...newTaps.map(({ at }) => getEpochMs(at)));
      const ledger = await repriceTaps(database, transaction, storedLedger, {
        earliestMs,
        newTaps,
      });
      transaction.set(database.ledgers.doc(ledger.id), ledger);
    }
    return { recordedCount: newTaps.length };
  });
}
