import {
  addDays,
  getServiceDate,
  getServiceDateEndMs,
  getWeekStartDate,
  MS_PER_DAY,
} from '@alight/core';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import type { LedgerDocument } from '../database/documents';
import { applyTaps } from './applyTaps';
import type { ReportedTap } from './recordTapsRequest';

/**
 * Prices the ledger's taps and newTaps from the capping week of earliestMs, since a fare changes
 * the fares after it. Writes the changed taps, and returns the ledger for the caller to write.
 */
export async function repriceTaps(
  database: Database,
  transaction: Transaction,
  storedLedger: LedgerDocument,
  { earliestMs, newTaps = [] }: { earliestMs: number; newTaps?: ReportedTap[] },
): Promise<LedgerDocument> {
  const startMs = getServiceDateEndMs(addDays(getWeekStartDate(getServiceDate(earliestMs)), -1));
  const collection = database.getTaps(storedLedger.id);
  const { docs } = await transaction.get(collection.where('atMs', '>=', startMs - MS_PER_DAY));
  const storedTaps = docs.map((snapshot) => snapshot.data());
  const { ledger, changedTaps } = applyTaps(storedLedger, storedTaps, newTaps, startMs);
  changedTaps.forEach((tap) => transaction.set(collection.doc(tap.id), tap));
  return ledger;
}
