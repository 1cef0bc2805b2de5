// Pure changes that taps make to a ledger.
import { getEpochMs, getServiceDate, isTravelcardValidAt, priceTaps, sumPence } from '@alight/core';

import type { LedgerDocument, TapDocument } from '../database/documents';
import { PRICING_RETENTION_MS } from '../history/retention';
import type { ReportedTap } from './recordTapsRequest';

function createUnpricedTap({ owner }: LedgerDocument, tap: ReportedTap) {
  const atMs = getEpochMs(tap.at);
  const isOwned = owner !== null && atMs >= owner.sinceMs && atMs < (owner.removedAtMs ?? Infinity);
  return {
    ...tap,
    atMs,
    cardId: isOwned ? owner.cardId : null,
    expiresAt: isOwned ? null : new Date(atMs + PRICING_RETENTION_MS),
  };
}

function sumFares(taps: TapDocument[]): number {
  return sumPence(taps.map(({ farePence }) => farePence));
}

function summarizeLastTap(pricedTaps: TapDocument[]): LedgerDocument['lastTap'] {
  const lastTap = pricedTaps.at(-1);
  if (!lastTap) {
    return null;
  }
  const { at, cardId, entry, exit } = lastTap;
  const serviceDate = getServiceDate(at);
  const dayTaps = pricedTaps.filter(
    (tap) => tap.cardId === cardId && getServiceDate(tap.at) === serviceDate,
  );
  return {
    cardId,
    location: entry ?? exit ?? '',
    serviceDate,
    serviceDateFaresPence: sumFares(dayTaps),
  };
}

/**
 * Prices every tap from startMs, the start of a capping week, and returns the ledger and the taps
 * to write. storedTaps must begin a day earlier; that day supplies Hopper windows.
 */
export function applyTaps(
  ledger: LedgerDocument,
  storedTaps: TapDocument[],
  newTaps: ReportedTap[],
  startMs: number,
): { ledger: LedgerDocument; changedTaps: TapDocument[] } {
  // Sorting by id first gives simultaneous taps the same order in every repricing.
  const taps = [...storedTaps, ...newTaps.map((tap) => createUnpricedTap(ledger, tap))].sort(
    (first, second) => first.id.localeCompare(second.id),
  );
  const pricedTaps = priceTaps(taps, ledger.travelcards).filter(({ atMs }) => atMs >= startMs);

  const storedTapsById = new Map(storedTaps.map((tap) => [tap.id, tap]));
  const changedTaps = pricedTaps.filter(({ id, farePence, note }) => {
    const storedTap = storedTapsById.get(id);
    return storedTap?.farePence !== farePence || storedTap.note !== note;
  });
  const chargedPence = sumFares(storedTaps.filter(({ atMs }) => atMs >= startMs));
  const debitPence = ledger.type === 'storedValue' ? sumFares(pricedTaps) - chargedPence : 0;

  return {
    changedTaps,
    ledger: {
      ...ledger,
      balancePence: ledger.balancePence - debitPence,
      lastTap: summarizeLastTap(pricedTaps) ?? ledger.lastTap,
      travelcards: ledger.travelcards.map((travelcard) => ({
        ...travelcard,
        isCollected:
          travelcard.isCollected ||
          pricedTaps.some(({ at }) => isTravelcardValidAt(travelcard, at)),
      })),
    },
  };
}
